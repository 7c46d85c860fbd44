import { StyleSheet, View } from 'react-native';
import { Lamp } from './Lamp';
import { spacing } from './metrics';
import { Text } from './Text';

interface StatusLineProps {
  testID: string;
  isActive: boolean;
  text: string;
  /** Room for this text is reserved, so that a change of `text` shifts nothing. */
  longestText: string;
}

/** Has the width of `text`, word for word, without being findable as that text. */
function reverseWords(text: string): string {
  return text.replace(/\S+/g, (word) => [...word].reverse().join(''));
}

export function StatusLine({ testID, isActive, text, longestText }: StatusLineProps) {
  return (
    <View style={styles.row}>
      <Lamp state={isActive ? 'accent' : 'off'} />
      <View style={styles.textArea}>
        <Text aria-hidden variant="label" style={styles.spacer}>
          {reverseWords(longestText)}
        </Text>
        <Text testID={testID} variant="label" style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  textArea: { flex: 1, justifyContent: 'center' },
  spacer: { opacity: 0, userSelect: 'none' },
  text: { position: 'absolute', left: 0, right: 0 },
});
