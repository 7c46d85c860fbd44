import { memo, useMemo } from 'react';
import { useSkin } from '../skins/SkinContext';
import { Artwork } from './Artwork';
import { drawSevenSegmentText, getSevenSegmentSize } from './sevenSegment';

interface SevenSegmentDigitsProps {
  text: string;
  hasDecimalDigit: boolean;
  isDimmed: boolean;
}

/** Fills its parent. Digit positions are fixed, so a new value shifts nothing. */
export const SevenSegmentDigits = memo(function SevenSegmentDigits({
  text,
  hasDecimalDigit,
  isDimmed,
}: SevenSegmentDigitsProps) {
  const { readout, surfaces } = useSkin();
  const unlitPath = useMemo(
    () => drawSevenSegmentText(hasDecimalDigit ? '888.8' : '888', readout),
    [hasDecimalDigit, readout],
  );
  const litPath = drawSevenSegmentText(text, readout);
  const litLayers = isDimmed ? [{ fill: surfaces.display.mutedColor }] : readout.litLayers;
  const shapes = [
    { path: unlitPath, fill: readout.unlitColor },
    ...litLayers.map((layer) => ({ ...layer, path: litPath })),
  ];
  return <Artwork size={getSevenSegmentSize(hasDecimalDigit)} shapes={shapes} />;
});
