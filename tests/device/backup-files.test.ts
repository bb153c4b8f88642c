import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createBackupFiles } from '../../lib/device/backup-files';

// expo-file-system needs no mock here: under Jest it brings its own file system in memory.
jest.mock('expo-document-picker');
jest.mock('expo-sharing');

const picker = jest.mocked(getDocumentAsync);
const shareSheet = jest.mocked(shareAsync);
const lastShared = () => new File(shareSheet.mock.lastCall![0]);

function cachedFile(folder: string, text: string) {
  const file = new File(Paths.cache, folder, 'copy.bin');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

/** The user picks a file from an app that gives it another type and no size. */
function willPick(text: string) {
  picker.mockImplementation(async () => {
    const { uri } = cachedFile('DocumentPicker', text);
    const asset = { uri, name: 'backup', mimeType: 'application/octet-stream', lastModified: 0 };
    return { canceled: false, assets: [asset] };
  });
}

beforeEach(() => {
  shareSheet.mockReset().mockResolvedValue();
});

test('the share sheet gets a file with the name and the text', async () => {
  await createBackupFiles().share('citlali.json', '{"sign":"Cōātl"}');

  expect([lastShared().name, await lastShared().text()]).toEqual([
    'citlali.json',
    '{"sign":"Cōātl"}',
  ]);
});

test('a second export under the same name replaces the first', async () => {
  const files = createBackupFiles();

  await files.share('citlali.json', 'the first, which is longer');
  await files.share('citlali.json', 'the second');

  expect(await lastShared().text()).toBe('the second');
});

test('a share sheet that fails rejects the export', async () => {
  shareSheet.mockRejectedValue(new Error('No sheet'));

  await expect(createBackupFiles().share('citlali.json', '{}')).rejects.toThrow('No sheet');
});

test('the picker offers files of every type', async () => {
  willPick('{}');

  await createBackupFiles().pick();

  expect(picker).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
});

test('a picked file’s bytes are known before reading, even if the picker gives no size', async () => {
  willPick('Cōātl');

  expect(await createBackupFiles().pick()).toMatchObject({ bytes: 7 });
});

test('a picked file can be read', async () => {
  willPick('Cōātl');

  const picked = await createBackupFiles().pick();

  expect(await picked?.readText()).toBe('Cōātl');
});

test('picking nothing gives null', async () => {
  picker.mockResolvedValue({ canceled: true, assets: null });

  expect(await createBackupFiles().pick()).toBeNull();
});

test('clearing the cache removes shared and picked copies, and nothing else', async () => {
  const files = createBackupFiles();
  await files.share('citlali.json', '{}');
  const cached = [lastShared(), cachedFile('DocumentPicker', '{}'), cachedFile('Fonts', 'a font')];

  await files.clearCache();

  expect(cached.map((file) => file.exists)).toEqual([false, false, true]);
});

test('a cache that is already clear can be cleared', async () => {
  const files = createBackupFiles();
  await files.clearCache();

  await expect(files.clearCache()).resolves.toBeUndefined();
});
