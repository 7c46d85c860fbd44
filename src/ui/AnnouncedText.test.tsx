import { render, screen } from '@testing-library/react-native';
import { AnnouncedText } from './AnnouncedText';

test('the native text receives the live region prop that Android reads', () => {
  render(<AnnouncedText>4</AnnouncedText>);
  expect(screen.getByText('4')).toHaveProp('accessibilityLiveRegion', 'polite');
});
