import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

async function pickFile() {
  // Providers label a JSON file as application/json, text/plain or application/octet-stream, and
  // the picker disables every file outside the requested type.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) {
    return null;
  }
  // An Android provider may omit the asset's size, whereas the cached copy always has one.
  const file = new File(result.assets[0].uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}

/** @returns {import('./interfaces').FilePicker} */
export function createFilePicker() {
  return { pickFile };
}
