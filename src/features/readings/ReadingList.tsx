import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useAppSelector } from '../../app/hooks';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/metrics';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ListActions } from './ListActions';
import type { Reading } from './reading';
import { ReadingRow } from './ReadingRow';
import { selectAllReadings } from './readingsSlice';
import { formatCount } from './readingText';
import { getSearchIndex, searchReadings } from './search';

function renderRow({ item }: ListRenderItemInfo<Reading>) {
  return <ReadingRow reading={item} />;
}

export function ReadingList() {
  const { t } = useTranslation();
  const readings = useAppSelector(selectAllReadings);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchReadings(readings, query), [readings, query]);
  const totalText = formatCount('readings', readings.length);

  const header = (
    <View style={styles.header}>
      <ListActions />
      <TextField
        testID="saved-search"
        role="searchbox"
        label={t('readings.search.field')}
        placeholder={t('readings.search.placeholder')}
        value={query}
        onChangeText={setQuery}
        onFocus={() => getSearchIndex(readings)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        clearButtonMode="always"
        inputMode="search"
        enterKeyHint="search"
      />
      <AnnouncedText testID="saved-count" variant="caption" tone="muted">
        {matches === readings
          ? totalText
          : t('readings.search.matchCount', {
              matchTotal: matches.length.toLocaleString(),
              readings: totalText,
            })}
      </AnnouncedText>
    </View>
  );
  const noMatchMessage = (
    <View style={styles.noMatch}>
      <Text style={styles.centered}>{t('readings.search.noMatch', { query: query.trim() })}</Text>
      <Button label={t('readings.search.clear')} onPress={() => setQuery('')} />
    </View>
  );

  return (
    <FlatList
      testID="saved-list"
      data={matches}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={noMatchMessage}
      ItemSeparatorComponent={RowSeparator}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  separator: { height: spacing.sm },
  noMatch: { gap: spacing.md, paddingVertical: spacing.lg },
  centered: { textAlign: 'center' },
});
