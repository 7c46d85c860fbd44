import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 540;
const MIN_REGULAR_HEIGHT = 700;

export function useLayoutMode(): { isTwoColumn: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return {
    isTwoColumn: width > height && width >= MIN_TWO_COLUMN_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}
