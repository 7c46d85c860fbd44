import { StyleSheet, View } from 'react-native';
import { Lamp } from './Lamp';
import { spacing } from './metrics';
import { ReservedText } from './ReservedText';

interface StatusLineProps {
  testID: string;
  isActive: boolean;
  text: string;
  /** Room for this text is reserved, so that a change of `text` shifts nothing. */
  longestText: string;
}

export function StatusLine({ testID, isActive, text, longestText }: StatusLineProps) {
  return (
    <View style={styles.row}>
      <Lamp state={isActive ? 'accent' : 'off'} />
      <View style={styles.textArea}>
        <ReservedText testID={testID} variant="label" longestText={longestText}>
          {text}
        </ReservedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  textArea: { flex: 1 },
});
