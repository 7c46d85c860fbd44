import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { useSkin } from '../../skins/SkinContext';
import { SKIN_IDS, skins } from '../../skins/skins';
import { Icon } from '../../ui/Icon';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../ui/metrics';
import { SkinMiniature } from '../../ui/SkinMiniature';
import { useSurface } from '../../ui/Surface';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { selectSkinId, skinChosen } from './settingsSlice';

const MIN_FOUR_COLUMN_WIDTH = 560;
const SELECTION_RING_WIDTH = 3;
const SELECTION_RING_GAP = 2;

export function SkinPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedSkinId = useAppSelector(selectSkinId);
  const { accentColor, mutedColor } = useSurface();
  const borderRadius = useSkin().surfaces.field.radius;
  const ringRadius = borderRadius && borderRadius + SELECTION_RING_WIDTH + SELECTION_RING_GAP;
  const width = useWindowDimensions().width < MIN_FOUR_COLUMN_WIDTH ? '50%' : '25%';

  return (
    <View role="radiogroup" aria-label={t('common.skin')} style={styles.grid}>
      {SKIN_IDS.map((skinId) => {
        const skin = skins[skinId];
        const isSelected = skinId === selectedSkinId;
        const ringColor = isSelected ? accentColor : 'transparent';
        return (
          <Touchable
            key={skinId}
            testID={`skin-${skinId}`}
            role="radio"
            aria-label={skin.name}
            aria-checked={isSelected}
            onPress={() => dispatch(skinChosen(skinId))}
            style={[styles.option, { width }]}
          >
            <View style={[styles.ring, { borderColor: ringColor, borderRadius: ringRadius }]}>
              <View style={[styles.miniature, { borderColor: mutedColor, borderRadius }]}>
                <SkinMiniature skin={skin} />
              </View>
            </View>
            <View style={styles.name}>
              {isSelected && <Icon glyph={Check} size={16} tone="accent" />}
              <Text
                variant="label"
                tone={isSelected ? 'accent' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {skin.name}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  option: { padding: 2, paddingBottom: spacing.sm, gap: 2 },
  ring: { borderWidth: SELECTION_RING_WIDTH, padding: SELECTION_RING_GAP },
  miniature: { borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
