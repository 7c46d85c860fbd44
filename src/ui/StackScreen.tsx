import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { MAX_CONTENT_WIDTH } from './metrics';
import { Surface } from './Surface';

interface StackScreenProps {
  title: string;
  onBack?: () => void;
  /** `none` inside a dialog, where the screen behind it is the main landmark. */
  role?: 'main' | 'none';
  /** Brings its own scroll view or list. */
  children?: ReactNode;
}

export function StackScreen({ title, onBack, role = 'main', children }: StackScreenProps) {
  const { t } = useTranslation();
  const backButton = onBack && (
    <IconButton testID="go-back" icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
  );
  return (
    <Surface name="screen" style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <View role={role} style={styles.column}>
          <Header title={title} leading={backButton} />
          {children}
        </View>
      </SafeAreaView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
