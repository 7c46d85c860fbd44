import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import readingsV1 from '../../../../test/fixtures/readings-v1.json';
import { createReading, createReadings } from '../../../../test/readings/createReadings';
import { createFakeServices } from '../../../../test/standIns/fakeServices';
import { createAppStore } from '../../../app/store';
import { normalizeLabel } from '../label';
import type { Reading } from '../reading';
import { readingsLoaded, selectAllReadings } from '../readingsSlice';
import { formatReadingsCsv } from './formatCsv';
import { importReadings } from './importReadings';
import { describeImport, describeImportError } from './transferReport';

const fixtureReadings = readingsV1.readings as Reading[];
const fixtureCsv = readFileSync('test/fixtures/readings-v1.csv', 'utf8');

async function importFile(content: string | Uint8Array | null, savedReadings: Reading[] = []) {
  const services = createFakeServices();
  services.fileTransfer.pickedBytes = typeof content === 'string' ? Buffer.from(content) : content;
  const store = createAppStore(services);
  store.dispatch(readingsLoaded(savedReadings));
  const report = await store
    .dispatch(importReadings())
    .match((summary) => summary && describeImport(summary), describeImportError);
  const readings = selectAllReadings(store.getState());
  const labels = readings.map(({ label }) => label);
  return { report, readings, labels, readCount: services.fileTransfer.readCount };
}

function getExportedLabelCell(label: string): string {
  return Papa.parse<string[]>(formatReadingsCsv(createReadings([label]))).data[1][0];
}

describe('export', () => {
  test('writes the documented format, with a byte order mark', () => {
    expect(formatReadingsCsv(fixtureReadings)).toBe(fixtureCsv);
    expect(fixtureCsv).toMatch(/^\uFEFFLabel,BPM,/);
  });

  test.each(['=1+1', '+2 pitch', '-8%', '@home', '7/4', '007', '3-4', '1e5', '4:33', 'True'])(
    'marks the label %s as text',
    (label) => {
      expect(getExportedLabelCell(label)).toBe(`'${label}`);
    },
  );

  test.each(["'Round Midnight", '99 Luftballons', 'A-ha'])('leaves %s as it is', (label) => {
    expect(getExportedLabelCell(label)).toBe(label);
  });

  test('quotes a label that contains a semicolon', () => {
    expect(formatReadingsCsv(createReadings(['a;=1+1']))).toContain('\r\n"a;=1+1",');
  });
});

describe('import', () => {
  test('restores any exported list exactly', async () => {
    const labelUnit = fc.oneof(
      fc.constantFrom(...`'"=+-@,; 7/`),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    );
    const fields = fc.record({
      label: fc.string({ unit: labelUnit }).map(normalizeLabel),
      bpm: fc.integer({ min: 400, max: 2200 }).map((tenths) => tenths / 10),
      confidence: fc.option(fc.nat(100).map((percent) => percent / 100)),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(fields), async (list) => {
        const readings = list.map((entry, index) => createReading(index, entry));
        expect((await importFile(formatReadingsCsv(readings))).readings).toEqual(readings);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  const fixtureRows = Papa.parse<string[]>(fixtureCsv, { skipEmptyLines: true }).data;
  const decimalCommaRows = fixtureRows.map((row) =>
    row.map((cell) => cell.replace(/^(\d+)\./, '$1,')),
  );
  test.each([
    ['no change', fixtureCsv],
    ['no byte order mark', fixtureCsv.slice(1)],
    ['line feeds', fixtureCsv.replaceAll('\r\n', '\n')],
    ['mixed line endings', fixtureCsv.replaceAll('\r\n', '\n').replace('\n', '\r\n')],
    ['blank rows', fixtureCsv.replaceAll('\r\n', '\r\n,,,,,\r\n\r\n')],
    ['a title row', `Friday set\r\n${fixtureCsv.slice(1)}`],
    ['the title Tempo', `Tempo\r\n${fixtureCsv.slice(1)}`],
    ['semicolons and decimal commas', Papa.unparse(decimalCommaRows, { delimiter: ';' })],
    ['quoted decimal commas', Papa.unparse(decimalCommaRows)],
    ['tabs', Papa.unparse(fixtureRows, { delimiter: '\t' })],
    ['reordered columns', Papa.unparse(fixtureRows.map((row) => row.toReversed()))],
    ['an added column', Papa.unparse(fixtureRows.map((row) => [...row, 'Key']))],
  ])('reads the version 1 export with %s', async (_name, text) => {
    expect((await importFile(text)).readings).toEqual(fixtureReadings);
  });

  test('lists rows without a date in the order of the file', async () => {
    const { readings } = await importFile('Title,Tempo\nOne,120\nTwo,98.55 bpm\nThree,140');
    expect(readings).toMatchObject([{ label: 'One' }, { label: 'Two' }, { label: 'Three' }]);
  });

  test('reports a shortened label', async () => {
    const { labels, report } = await importFile(`Label,BPM\n${'🥁'.repeat(45)},120`);
    expect(labels).toEqual(['🥁'.repeat(40)]);
    expect(report?.notes).toContain('Shortened 1 label to 40 characters.');
  });

  test('reports a missing label column', async () => {
    const { report } = await importFile('Titel,BPM\nEins,120');
    expect(report?.notes).toContainEqual(expect.stringContaining('no column headed Label'));
  });

  test('reports nothing when the user cancels', async () => {
    expect((await importFile(null)).report).toBeNull();
  });
});

describe('duplicates', () => {
  test('an export adds nothing to the list that it came from', async () => {
    const { readings, report } = await importFile(fixtureCsv, fixtureReadings);
    expect(readings).toEqual(fixtureReadings);
    expect(report?.notes).toEqual(['Skipped 5 that you already have.']);
  });

  test('a reading relabelled since the export keeps its new label', async () => {
    const csv = formatReadingsCsv(createReadings(['Old']));
    expect((await importFile(csv, createReadings(['New']))).labels).toEqual(['New']);
  });

  test('a file without ids or dates adds nothing the second time', async () => {
    const csv = 'Label,BPM\nOne,120\nOne,120\nTwo,120';
    const { readings } = await importFile(csv);
    expect((await importFile(csv, readings)).labels).toEqual(['One', 'Two']);
  });

  test('a row copied and relabelled in a spreadsheet gets an id of its own', async () => {
    const original = createReading(0, { label: 'Original' });
    const csv = formatReadingsCsv([{ ...original, label: 'Copy' }, original]);
    const { readings, labels } = await importFile(csv, [original]);
    expect(labels).toEqual(['Original', 'Copy']);
    expect(readings[1].id).not.toBe(original.id);
  });
});

describe('unreadable input', () => {
  test.each([
    ['B,fast,,,', 'BPM'],
    ['B,,,,', 'BPM'],
    ['B,221,,,', 'BPM'],
    ['B,120,vinyl,,', 'source'],
    ['B,120,live,94,', 'confidence'],
    ['B,120,,,01/02/2026', 'year first'],
    ['B,120,tap,,,extra', 'more cells'],
    ['"B,120,,,', 'quotation mark'],
  ])('names the row %s by its number, and imports the others', async (row, reason) => {
    const { labels, report } = await importFile(
      `Label,BPM,Source,Confidence,Date\nA,90,,,\n\n${row}`,
    );
    expect(labels).toEqual(['A']);
    expect(report?.problems).toEqual([{ rows: 'Row 4', reason: expect.stringContaining(reason) }]);
  });

  test('counts the rows beyond the thirty that it lists', async () => {
    const { report } = await importFile(`Label,BPM\n${'A,0\n'.repeat(100)}`);
    expect(report?.problems[0].rows).toMatch(/^Rows 2, 3, .*, 31 and 70 more$/);
  });

  test.each([
    ['an empty file', '', 'no column headed BPM'],
    ['a file with no rows', 'Label,BPM\n', 'no readings'],
    ['a Latin-1 file', Buffer.from('Label,BPM\nCafé,120', 'latin1'), 'CSV UTF-8'],
    ['a file with too many rows', `BPM\n${'120\n'.repeat(150_001)}`, 'rows'],
  ])('refuses %s with the reason', async (_name, content, reason) => {
    const { readings, report } = await importFile(content);
    expect(readings).toEqual([]);
    expect(report?.notes).toEqual([expect.stringContaining(reason)]);
  });

  test('refuses a file over 10 MB without reading it', async () => {
    const { report, readCount } = await importFile(new Uint8Array(10_000_001));
    expect(report?.notes).toEqual([expect.stringContaining('over 10 MB')]);
    expect(readCount).toBe(0);
  });
});
