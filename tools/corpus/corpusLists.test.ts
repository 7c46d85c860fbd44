import path from 'node:path';

import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { readChangeList, readClipList, readNoBeatList } from './corpusLists';

const directory = createTemporaryDirectory();

test.each([
  ['plain text', 'id,file\n007,a.wav\nb,takes/b.wav\n'],
  ['a byte-order mark and semicolons', '\uFEFFid;file\r\n007;a.wav\r\nb;takes/b.wav\r\n;\r\n'],
  ['mixed line endings', 'id,file,note\r\n007,a.wav,x\nb,takes/b.wav,y\r\n'],
  ['capitals, spaces and another column order', 'File, ID\na.wav, 007\n\ntakes/b.wav, b'],
])('reads a list with %s', async (_, text) => {
  await expect(readClipList(directory.writeFile('list.csv', text))).resolves.toEqual([
    { id: '007', file: path.join(directory.path, 'a.wav') },
    { id: 'b', file: path.join(directory.path, 'takes/b.wav') },
  ]);
});

test.each([
  ['id,path\na,a.wav', 'list.csv: Columns missing from the first row: file'],
  ['id,file\na,a.wav\nb,', 'list.csv: Data row 2: column "file" must not be empty'],
  ['id,file,note\na,a.wav,"open\nb,b.wav,', 'list.csv: Quoted field unterminated'],
])('rejects %j with its cause', async (text, message) => {
  await expect(readClipList(directory.writeFile('list.csv', text))).rejects.toThrow(message);
});

test('rejects a decimal comma in a label', async () => {
  directory.writeFile('changes.csv', 'id;file;bpm\na;a.wav;120,5');

  await expect(readChangeList(directory.path)).rejects.toThrow('decimal point, got "120,5"');
});

test.each([
  ['fitting', ['first', 'third']],
  ['scoring', ['second']],
] as const)('keeps alternate no-beat rows for %s', async (split, expectedIds) => {
  directory.writeFile('nobeat.csv', 'id,file,kind\nfirst,a,rain\nsecond,b,rain\nthird,c,rain');
  const clips = await readNoBeatList(directory.path, split);

  expect(clips.map(({ id }) => id)).toEqual(expectedIds);
});
