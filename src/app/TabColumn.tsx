import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../ui/metrics';
import { useLayoutMode } from '../ui/useLayoutMode';

/** The width that the header, content and bar of the tabs share, clear of side notches. */
export function TabColumn({ style, ...viewProps }: ViewProps) {
  const { left, right } = useSafeAreaInsets();
  const columnCount = useLayoutMode().isTwoColumn ? 2 : 1;
  const bounds = {
    maxWidth: columnCount * MAX_CONTENT_WIDTH,
    paddingLeft: left,
    paddingRight: right,
  };
  return <View {...viewProps} style={[styles.column, bounds, style]} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
});
