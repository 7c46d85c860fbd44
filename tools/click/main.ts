import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { CLICK_SAMPLE_RATE } from '../../dev/click/clickPlayer';
import { CLICK_SOUNDS } from '../../src/services/clickPlayer';
import { synthesizeClick } from './clickSynthesis';

const OUTPUT_DIRECTORY = join(__dirname, '../../dev/click/sounds');

for (const sound of CLICK_SOUNDS) {
  const wav = new WaveFile();
  wav.fromScratch(1, CLICK_SAMPLE_RATE, '32f', synthesizeClick(sound, CLICK_SAMPLE_RATE));
  wav.toBitDepth('16');
  const outputPath = join(OUTPUT_DIRECTORY, `${sound}.wav`);
  writeFileSync(outputPath, wav.toBuffer());
  console.log(`Wrote ${outputPath}`);
}
