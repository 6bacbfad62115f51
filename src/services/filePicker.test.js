import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function mockPickedFile(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [
      { uri: file.uri, name: 'backup.json', mimeType: 'application/octet-stream', size: null },
    ],
  });
}

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(createFilePicker().pickFile()).resolves.toBeNull();
});

test('offers files of every MIME type', async () => {
  mockPickedFile('{}');

  await createFilePicker().pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('reports the size in bytes without reading, although the provider omits it', async () => {
  mockPickedFile('"Köln"');
  const textSpy = jest.spyOn(File.prototype, 'text');

  const pickedFile = await createFilePicker().pickFile();

  expect(pickedFile.sizeBytes).toBe(7);
  expect(textSpy).not.toHaveBeenCalled();
});

test('reads the file as UTF-8', async () => {
  mockPickedFile('{"homeName":"भारत"}');

  const pickedFile = await createFilePicker().pickFile();

  await expect(pickedFile.readText()).resolves.toBe('{"homeName":"भारत"}');
});
