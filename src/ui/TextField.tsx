import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useSkin } from '../skins/SkinContext';
import { AnnouncedText } from './AnnouncedText';
import { MIN_TARGET_SIZE, spacing } from './metrics';
import { getSurfaceViewStyle } from './Surface';
import { Text } from './Text';
import { useScaledTypography } from './textScale';

/** Mobile Safari zooms the page on a field with a smaller font. */
const INPUT_FONT_SIZE = 16;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps) {
  const { surfaces, text, colorScheme } = useSkin();
  const { field } = surfaces;
  const typography = useScaledTypography({
    fontFamily: text.body.fontFamily,
    fontSize: INPUT_FONT_SIZE,
  });
  return (
    <View style={styles.container}>
      <Text variant="caption" tone="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={field.mutedColor}
        cursorColor={field.accentColor}
        {...inputProps}
        style={[getSurfaceViewStyle(field), typography, styles.input, { color: field.textColor }]}
      />
      {error && (
        <AnnouncedText role="alert" variant="caption" tone="danger">
          {error}
        </AnnouncedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  input: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.md },
});
