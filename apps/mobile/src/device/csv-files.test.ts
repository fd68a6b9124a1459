import { native } from '../../test/stand-ins/native-code';

import { File } from 'expo-file-system';

import { aCachedFile } from '../../test/support/cached-file';
import { csvFiles } from './csv-files';

const { getDocumentAsync } = native.ExpoDocumentPicker;

/** "Übung" in Windows-1252, which is not valid UTF-8. */
const BYTES = Uint8Array.of(0xdc, 0x62, 0x75, 0x6e, 0x67);

function chooseFile() {
  const copy = aCachedFile('DocumentPicker/1.csv', BYTES);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'strong.csv' }] });
  return copy;
}

test('a picked file has its own name and size', async () => {
  chooseFile();

  expect(await csvFiles.pick()).toMatchObject({ name: 'strong.csv', size: 5 });
});

test('a picked file is read byte for byte', async () => {
  chooseFile();

  const picked = await csvFiles.pick();

  expect(new Uint8Array(await picked.arrayBuffer())).toEqual(BYTES);
});

test('backing out of the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await csvFiles.pick()).toBeNull();
});

test('an export replaces an earlier one of the same name', async () => {
  csvFiles.write('log.csv', new ArrayBuffer(100));

  const uri = csvFiles.write('log.csv', BYTES.buffer);

  expect(await new File(uri).bytes()).toEqual(BYTES);
});

test('erasing removes what was picked and what was exported', async () => {
  const picked = chooseFile();
  const exported = new File(csvFiles.write('log.csv', BYTES.buffer));

  await csvFiles.erase();

  expect([picked.exists, exported.exists]).toEqual([false, false]);
});
