import { generateGroove } from '../../../test/sound/groove';
import {
  GROOVE_STYLE_NAMES,
  GROOVE_STYLES,
  type GrooveStyle,
} from '../../../test/sound/grooveStyles';
import type { Random } from '../../../test/sound/random';
import type { Example } from './example';
import { drawSeed, renderExamples, SYNTHETIC_SIGNAL, type RenderTask } from './rendering';

const DRY_PROBABILITY = 0.25;
const DRUMS_ONLY_PROBABILITY = 0.2;
/** Drawn twice as often as the others: DJs play them most, and the recordings lack them. */
const CLUB_STYLES: GrooveStyle[] = ['house', 'techno', 'trap', 'reggaeton', 'drumAndBass'];
const DRUM_PARTS = ['kick', 'snare', 'clap', 'hat'];

function pickDrumPattern(style: GrooveStyle, random: Random) {
  const parts = Object.entries(GROOVE_STYLES[style].rhythms);
  return Object.fromEntries(
    parts
      .filter(([part]) => DRUM_PARTS.includes(part))
      .map(([part, rhythms]) => [part, random.pick(rhythms)]),
  );
}

export default function renderGrooves(task: RenderTask): Promise<Example[]> {
  return renderExamples(task, DRY_PROBABILITY, (random) => {
    const style = random.pick([...GROOVE_STYLE_NAMES, ...CLUB_STYLES]);
    const bpm = random.uniform(...GROOVE_STYLES[style].bpmRange);
    // A waltz may have no drums at all.
    const isDrumsOnly = style !== 'waltz' && random.chance(DRUMS_ONLY_PROBABILITY);
    const pattern = isDrumsOnly ? pickDrumPattern(style, random) : undefined;
    const seed = drawSeed(random);
    return { samples: generateGroove({ ...SYNTHETIC_SIGNAL, style, pattern, bpm, seed }), bpm };
  });
}
