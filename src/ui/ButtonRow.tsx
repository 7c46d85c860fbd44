import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from './metrics';

interface ButtonRowProps extends PropsWithChildren {
  maxColumnCount?: number;
}

/** Buttons that share a row, and wrap when their labels need more width. */
export function ButtonRow({ children, maxColumnCount = Infinity }: ButtonRowProps) {
  // With the gaps, one more cell of this width does not fit.
  const cellStyle = [styles.cell, { minWidth: `${100 / (maxColumnCount + 1)}%` as const }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
