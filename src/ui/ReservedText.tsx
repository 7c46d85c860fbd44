import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface ReservedTextProps extends Omit<ComponentProps<typeof Text>, 'style'> {
  longestText: string;
}

/** Has the width of `text`, word for word, without being findable as that text. */
function reverseWords(text: string): string {
  return text.replace(/\S+/g, (word) => [...word].reverse().join(''));
}

/** Text in the space that `longestText` needs, so that a change of content shifts nothing. */
export function ReservedText({ longestText, ...textProps }: ReservedTextProps) {
  return (
    <View style={styles.area}>
      <Text aria-hidden variant={textProps.variant} style={styles.spacer}>
        {reverseWords(longestText)}
      </Text>
      <Text {...textProps} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'center' },
  spacer: { opacity: 0, userSelect: 'none' },
  text: { position: 'absolute', left: 0, right: 0 },
});
