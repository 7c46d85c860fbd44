import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../../src/ui/Button';
import { DoublePressBoundary } from '../../src/ui/DoublePressBoundary';
import { spacing } from '../../src/ui/metrics';
import { StackScreen } from '../../src/ui/StackScreen';
import { useLayoutMode } from '../../src/ui/useLayoutMode';
import { ConsentDetails } from './ConsentDetails';
import type { ConsentFormRequest } from './consentFormStore';
import { ConsentSummary } from './ConsentSummary';

/** A Modal lies above the native stack, and confines focus and screen readers to its content. */
export function ConsentScreen({ storedChoice, onChoose, onDismiss }: ConsentFormRequest) {
  const { t } = useTranslation();
  const { isTwoColumn } = useLayoutMode();
  const [isManaging, setIsManaging] = useState(false);
  const [draftChoice, setDraftChoice] = useState(storedChoice ?? 'rejected');
  const title = t('ads.consent.title');
  const goBack = isManaging ? () => setIsManaging(false) : onDismiss;

  return (
    <Modal
      testID="consent-form"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={goBack}
    >
      {/* A Modal is its own native root, so it needs its own provider. */}
      <SafeAreaProvider>
        <DoublePressBoundary screenName={isManaging ? 'ConsentDetails' : 'ConsentSummary'}>
          <StackScreen
            role="none"
            title={title}
            onBack={isManaging || storedChoice ? goBack : undefined}
          >
            {/* The text takes the initial focus, so that no answer is preselected. */}
            <ScrollView
              key={String(isManaging)}
              tabIndex={0}
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {isManaging ? (
                <ConsentDetails choice={draftChoice} onChange={setDraftChoice} />
              ) : (
                <ConsentSummary />
              )}
            </ScrollView>
            <View style={[styles.footer, isTwoColumn && styles.row]}>
              {!isManaging && (
                <View style={[styles.row, isTwoColumn && styles.doubleWidth]}>
                  <Button
                    testID="consent-reject"
                    variant="primary"
                    label={t('ads.consent.reject')}
                    onPress={() => onChoose('rejected')}
                    style={styles.singleWidth}
                  />
                  <Button
                    testID="consent-accept"
                    variant="primary"
                    label={t('ads.consent.accept')}
                    onPress={() => onChoose('accepted')}
                    style={styles.singleWidth}
                  />
                </View>
              )}
              {/* One element for both pages, so that it keeps the focus. */}
              <Button
                testID={isManaging ? 'consent-save' : 'consent-manage'}
                variant={isManaging ? 'primary' : 'secondary'}
                label={t(isManaging ? 'ads.consent.save' : 'ads.consent.manage')}
                onPress={() => (isManaging ? onChoose(draftChoice) : setIsManaging(true))}
                style={isTwoColumn && styles.singleWidth}
              />
            </View>
          </StackScreen>
        </DoublePressBoundary>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrollView: { outlineStyle: 'solid', outlineWidth: 0 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  singleWidth: { flex: 1 },
  doubleWidth: { flex: 2 },
});
