import { err, ok } from 'neverthrow';
import { readingsFile } from '../../src/features/persistence/readingsFile';
import { AtomicJsonFile } from '../../src/storage/atomicJsonFile';
import { createFakeFileSystem } from '../../test/phone/fakeFileSystem';
import { createReadings } from '../../test/readings/createReadings';
import { createPhoneFileStore } from './phoneFileStore';

function createFixture() {
  const { disk, FileClass, directory } = createFakeFileSystem();
  const fileStore = createPhoneFileStore(FileClass, directory);
  return {
    disk,
    fileStore,
    loadFile: () => new AtomicJsonFile(fileStore, readingsFile).load(),
    async saveLabelsInTurn(labels: string[]) {
      const file = new AtomicJsonFile(fileStore, readingsFile);
      for (const label of labels) {
        await file.load().andThen(() => file.save({ readings: createReadings([label]) }));
      }
    },
  };
}

test('a missing file reads as null', async () => {
  expect(await createFixture().fileStore.readText('a.json')).toEqual(ok(null));
});

test('an unreadable file is an error, not a missing file', async () => {
  const { disk, fileStore } = createFixture();
  await fileStore.writeText('a.json', '{}');
  disk.isLocked = true;
  expect(await fileStore.readText('a.json')).toEqual(err('readFailed'));
});

test('a write that throws is an error', async () => {
  const { disk, fileStore } = createFixture();
  disk.isFull = true;
  expect(await fileStore.writeText('a.json', '{}')).toEqual(err('writeFailed'));
});

test('repeated saves replace the existing files', async () => {
  const { loadFile, saveLabelsInTurn } = createFixture();
  await saveLabelsInTurn(['First', 'Second', 'Café 🎧']);
  expect(await loadFile()).toEqual(
    ok({ changedContent: { readings: createReadings(['Café 🎧']) }, recovery: null }),
  );
});

test('a file cut inside a character is recovered', async () => {
  const { disk, loadFile, saveLabelsInTurn } = createFixture();
  await saveLabelsInTurn(['First', '🎧']);
  const bytes = Buffer.from(disk.files.get('file:///app/readings.json')!);
  disk.files.set('file:///app/readings.json', bytes.subarray(0, bytes.indexOf('🎧') + 2));
  expect(await loadFile()).toEqual(
    ok({ changedContent: { readings: createReadings(['First']) }, recovery: 'restored' }),
  );
});
