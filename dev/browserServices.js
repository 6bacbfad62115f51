import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from './createFakeServices';

function downloadFile(text, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
}

/** Makes the fake share sheet download each file. A report is its HTML, which the phone prints. */
function downloadSharedFiles(sharing) {
  const { sharePdf, shareJson } = sharing;
  sharing.sharePdf = (options) =>
    sharePdf(options).then(() => downloadFile(options.html, `${options.fileName}.html`));
  sharing.shareJson = (options) =>
    shareJson(options).then(() => downloadFile(options.json, options.fileName));
}

function pickBrowserFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve({ sizeBytes: file.size, readText: () => file.text() });
    };
    input.click();
  });
}

/** The fakes, over the browser's own storage and files. */
export function createBrowserServices() {
  const services = createFakeServices(AsyncStorage);
  // The fake forgets its permission on each reload, which a phone does not.
  services.alerts.permission = 'granted';
  services.filePicker = { pickFile: pickBrowserFile };
  downloadSharedFiles(services.sharing);
  return services;
}
