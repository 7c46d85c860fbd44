import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the first element with each test id, in turn. */
export async function pressControls(...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    await act(async () => fireEvent.press(screen.getAllByTestId(testId)[0]));
  }
}
