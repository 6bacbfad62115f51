import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createExportDirectory } from './exportDirectories';

const A4_PRINT_OPTIONS = {
  width: 595,
  height: 842,
  // iOS ignores the document's @page margin, and Android ignores this option.
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
  // Android otherwise scales the text by the system font size.
  textZoom: 100,
};

const PDF_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };

async function printPdf(html, outputFile) {
  try {
    const { uri } = await printToFileAsync({ html, ...A4_PRINT_OPTIONS });
    await new File(uri).move(outputFile);
  } catch (error) {
    // Android creates the file before it renders, and a rejection does not name that file.
    const printDirectory = new Directory(Paths.cache, 'Print');
    if (printDirectory.exists) {
      printDirectory.delete();
    }
    throw error;
  }
}

async function shareFile(fileName, fileType, writeFile) {
  const directory = createExportDirectory();
  try {
    const file = new File(directory, 'export');
    await writeFile(file);
    // The File constructor leaves "[", "]" and "|" unescaped, which Android rejects in a URI.
    // rename() escapes the name natively.
    file.rename(fileName);
    await shareAsync(file.uri, fileType);
  } catch (error) {
    directory.delete();
    throw error;
  }
}

/** @returns {import('./interfaces').Sharing} */
export function createSharing() {
  return {
    sharePdf({ html, fileName }) {
      return shareFile(fileName, PDF_TYPE, (file) => printPdf(html, file));
    },
    shareJson({ json, fileName }) {
      return shareFile(fileName, JSON_TYPE, (file) => file.write(json));
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
