import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressControls(...testIds: string[]): Promise<void> {
  for (const testId of testIds) await act(async () => fireEvent.press(screen.getByTestId(testId)));
}
