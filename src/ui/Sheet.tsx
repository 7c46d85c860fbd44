import X from 'lucide-react-native/icons/x';
import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSkin } from '../skins/SkinContext';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { MAX_CONTENT_WIDTH, spacing } from './metrics';
import { Surface } from './Surface';

interface SheetProps {
  title: string;
  /** Called by the close button and the scrim. */
  onDismiss: () => void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  /** For content that grows or shrinks, which would otherwise move the controls above it. */
  hasFixedHeight?: boolean;
  children: ReactNode;
  testID?: string;
}

/** A panel at the bottom of the screen, over a scrim. It fills its parent. */
export function Sheet({ title, onDismiss, footer, hasFixedHeight, children, testID }: SheetProps) {
  const { t } = useTranslation();
  const { scrimColor } = useSkin();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: scrimColor }]}>
      <Pressable
        testID="sheet-scrim"
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <SafeAreaView style={styles.safeArea}>
        <MotiView
          from={{ translateY: 32 }}
          animate={{ translateY: 0 }}
          transition={{ type: 'timing', duration: 160 }}
          style={styles.position}
        >
          <Surface
            name="sheet"
            testID={testID}
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={[styles.panel, hasFixedHeight && styles.fixedHeight]}
          >
            <Header title={title}>
              <IconButton
                testID="sheet-close"
                icon={X}
                label={t('common.close')}
                onPress={onDismiss}
              />
            </Header>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer && <View style={styles.content}>{footer}</View>}
          </Surface>
        </MotiView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  safeArea: { flex: 1, justifyContent: 'flex-end', padding: spacing.sm, pointerEvents: 'box-none' },
  position: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  panel: { flexShrink: 1, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  // The panel shrinks to fit a shorter window.
  fixedHeight: { height: 860 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
