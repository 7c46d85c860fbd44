import { err, ok } from 'neverthrow';
import { createFakeFileSystem } from '../../test/phone/fakeFileSystem';
import { createPhoneFileTransfer } from './phoneFileTransfer';

function createFixture() {
  const { disk, FileClass, directory } = createFakeFileSystem();
  const shareAsync = jest.fn().mockResolvedValue(undefined);
  const getDocumentAsync = jest.fn().mockResolvedValue({ canceled: true, assets: null });
  const fileTransfer = createPhoneFileTransfer({
    FileClass,
    cacheDirectory: directory,
    sharing: { shareAsync },
    documentPicker: { getDocumentAsync },
  });
  return { disk, shareAsync, getDocumentAsync, fileTransfer };
}

test('shares a local CSV file that keeps its byte order mark', async () => {
  const { disk, shareAsync, fileTransfer } = createFixture();
  await fileTransfer.shareCsv('list.csv', '\uFEFFé');
  expect(shareAsync).toHaveBeenCalledWith('file:///app/list.csv', { mimeType: 'text/csv' });
  expect([...disk.files.get('file:///app/list.csv')!]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('opens no share sheet when the file cannot be written', async () => {
  const { disk, shareAsync, fileTransfer } = createFixture();
  disk.isFull = true;
  expect(await fileTransfer.shareCsv('list.csv', 'BPM')).toEqual(err('shareFailed'));
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a cancelled pick gives null', async () => {
  expect(await createFixture().fileTransfer.pickCsv()).toEqual(ok(null));
});

test('measures and reads a picked file whose provider gave no size', async () => {
  const { disk, getDocumentAsync, fileTransfer } = createFixture();
  const uri = 'file:///app/DocumentPicker/1.csv';
  disk.files.set(uri, Buffer.from('BPM'));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'list.csv' }] });
  const file = (await fileTransfer.pickCsv())._unsafeUnwrap()!;
  expect(file.byteCount).toBe(3);
  expect(await file.readBytes()).toEqual(ok(Buffer.from('BPM')));
});

test('a picker that rejects is an error', async () => {
  const { getDocumentAsync, fileTransfer } = createFixture();
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document'));
  expect(await fileTransfer.pickCsv()).toEqual(err('openFailed'));
});
