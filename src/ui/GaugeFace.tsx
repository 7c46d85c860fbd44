import { range } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as SvgText } from 'react-native-svg';
import type { Point } from '../skins/artwork';
import { drawRadialLines, getPolarPoint } from '../skins/paths';
import type { GaugeStyle } from '../skins/skin';
import { MAX_BPM, MIN_BPM } from '../tempo/tempoRange';
import { Artwork } from './Artwork';
import { createGaugeScale } from './gaugeScale';
import { useToneColor } from './Surface';

/** Distance from the centre of a numeral to its baseline, in font sizes. */
const BASELINE_OFFSET = 0.35;

const TEMPO_TERMS = [
  { term: 'largo', bpm: 54 },
  { term: 'andante', bpm: 92 },
  { term: 'allegro', bpm: 140 },
  { term: 'presto', bpm: 188 },
] as const;

function listScaleValues(step: number): number[] {
  return range(MIN_BPM, MAX_BPM + 1, step);
}

interface ScaleLabelProps {
  pivot: Point;
  degrees: number;
  labelStyle: GaugeStyle['numerals'];
  isTangential?: boolean;
  children: string;
}

function ScaleLabel({ pivot, degrees, labelStyle, isTangential, children }: ScaleLabelProps) {
  const color = useToneColor('text');
  const { radius, fontFamily, fontSize } = labelStyle;
  const { x, y } = getPolarPoint(pivot, radius, degrees);
  return (
    <SvgText
      transform={`translate(${x} ${y}) rotate(${isTangential ? degrees : 0})`}
      dy={fontSize * BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={color}
    >
      {children}
    </SvgText>
  );
}

export const GaugeFace = memo(function GaugeFace({ gauge }: { gauge: GaugeStyle }) {
  const { t } = useTranslation();
  const { pivot, radius, numerals, tempoTerms } = gauge;
  const toDegrees = createGaugeScale(gauge);
  const tickShapes = gauge.ticks.map(({ step, length, width, color }) => ({
    path: drawRadialLines(pivot, radius - length, radius, listScaleValues(step).map(toDegrees)),
    stroke: color,
    strokeWidth: width,
  }));
  return (
    <Artwork size={gauge.size} shapes={[...gauge.face, ...tickShapes]}>
      {listScaleValues(gauge.numeralStep).map((bpm) => (
        <ScaleLabel key={bpm} pivot={pivot} degrees={toDegrees(bpm)} labelStyle={numerals}>
          {String(bpm)}
        </ScaleLabel>
      ))}
      {tempoTerms &&
        TEMPO_TERMS.map(({ term, bpm }) => (
          <ScaleLabel
            key={term}
            pivot={pivot}
            degrees={toDegrees(bpm)}
            labelStyle={tempoTerms}
            isTangential
          >
            {t(`common.tempoTerms.${term}`)}
          </ScaleLabel>
        ))}
    </Artwork>
  );
});
