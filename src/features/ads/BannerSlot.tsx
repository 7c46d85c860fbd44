import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppNavigation } from '../../app/hooks';
import type { Banner, BannerTab } from '../../services/adService';
import { Icon } from '../../ui/Icon';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../ui/metrics';
import { useToneColor } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useValueWhenIdle } from './InteractionBoundary';
import { useBanner } from './useBanner';

function BannerLink({ banner: { headline, body, destination } }: { banner: Banner }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const borderColor = useToneColor('muted');

  function openDestination() {
    if (destination === 'Saved' || destination === 'Settings') navigation.navigate(destination);
    else navigation.navigate('Tabs', { screen: destination });
  }

  return (
    <Touchable
      testID="ad-banner"
      aria-label={t('ads.spokenBanner', { headline, body })}
      onPress={openDestination}
      style={styles.banner}
    >
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={[styles.badge, { borderColor }]}
      >
        {t('ads.badge')}
      </Text>
      <View style={styles.message}>
        <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {headline}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
          {body}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} tone="muted" />
    </Touchable>
  );
}

/** Takes its own height from the layout, so it covers nothing. Without a banner it has no height. */
export function BannerSlot({ openTab, style }: { openTab: BannerTab; style: ViewStyle }) {
  const { t } = useTranslation();
  const borderColor = useToneColor('muted');
  // Every change of banner can move the controls above it.
  const banner = useValueWhenIdle(useBanner(openTab));
  if (!banner) return null;
  return (
    <View
      testID="ad-slot"
      role="complementary"
      aria-label={t('ads.slot')}
      style={[style, { borderColor }]}
    >
      <BannerLink banner={banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  badge: { borderWidth: 1, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
