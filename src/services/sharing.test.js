import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createSharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REPORT = { html: '<h1>2–1</h1>', fileName: 'report.pdf' };
const BACKUP = { json: '{"matches":[]}', fileName: 'backup.json' };

function writePrintFile(content) {
  const directory = new Directory(Paths.cache, 'Print');
  directory.create({ idempotent: true });
  const file = new File(directory, '3f2a.pdf');
  file.write(content);
  return file;
}

function listFiles(directory = Paths.cache) {
  return directory.list().flatMap((entry) => (entry instanceof File ? [entry] : listFiles(entry)));
}

function readCachedFiles() {
  return listFiles().map((file) => [file.name, file.textSync()]);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  Paths.cache.list().forEach((entry) => entry.delete());
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => ({
    uri: writePrintFile(`PDF of ${html}`).uri,
    numberOfPages: 1,
  }));
  shareAsync.mockReset().mockResolvedValue(undefined);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('sharePdf', () => {
  test('prints on A4 with 36 pt margins at a fixed text size', async () => {
    await createSharing().sharePdf(REPORT);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<h1>2–1</h1>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  test('shares the PDF under the given name', async () => {
    await createSharing().sharePdf(REPORT);

    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/1000/report.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('keeps the shared file for the receiving app', async () => {
    await createSharing().sharePdf(REPORT);

    expect(readCachedFiles()).toEqual([['report.pdf', 'PDF of <h1>2–1</h1>']]);
  });

  test('leaves the escaping of the name to the native rename', async () => {
    const renameSpy = jest.spyOn(File.prototype, 'rename');

    await createSharing().sharePdf({ ...REPORT, fileName: 'Ajax [U16] #1.pdf' });

    expect(renameSpy).toHaveBeenCalledWith('Ajax [U16] #1.pdf');
  });

  test('leaves no file when printing fails before it creates one', async () => {
    printToFileAsync.mockRejectedValue(new Error('Could not render the PDF'));

    await expect(createSharing().sharePdf(REPORT)).rejects.toThrow('Could not render the PDF');

    expect(readCachedFiles()).toEqual([]);
  });

  test('leaves no file when printing fails halfway', async () => {
    printToFileAsync.mockImplementation(async () => {
      writePrintFile('partial');
      throw new Error('Could not write the PDF');
    });

    await expect(createSharing().sharePdf(REPORT)).rejects.toThrow('Could not write the PDF');

    expect(readCachedFiles()).toEqual([]);
  });

  test('leaves no file when the move fails', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('No space left on device'));

    await expect(createSharing().sharePdf(REPORT)).rejects.toThrow('No space left on device');

    expect(readCachedFiles()).toEqual([]);
  });

  test('leaves no file when the share sheet fails', async () => {
    shareAsync.mockRejectedValue(new Error('Failed to share the file'));

    await expect(createSharing().sharePdf(REPORT)).rejects.toThrow('Failed to share the file');

    expect(readCachedFiles()).toEqual([]);
  });
});

describe('shareJson', () => {
  test('shares the JSON under the given name', async () => {
    await createSharing().shareJson(BACKUP);

    expect(readCachedFiles()).toEqual([['backup.json', '{"matches":[]}']]);
    expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/1000/backup.json', {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });
});

describe('earlier exports', () => {
  test('stay unchanged for 24 hours, even under the same name', async () => {
    await createSharing().shareJson({ ...BACKUP, json: '"first"' });
    jest.advanceTimersByTime(86_400_000);

    await createSharing().shareJson({ ...BACKUP, json: '"second"' });

    expect(readCachedFiles()).toEqual([
      ['backup.json', '"first"'],
      ['backup.json', '"second"'],
    ]);
  });

  test('are deleted by an export more than 24 hours later', async () => {
    await createSharing().sharePdf(REPORT);
    jest.advanceTimersByTime(86_400_001);

    await createSharing().shareJson(BACKUP);

    expect(readCachedFiles()).toEqual([['backup.json', '{"matches":[]}']]);
  });

  test('survive a failed export', async () => {
    await createSharing().shareJson(BACKUP);
    jest.advanceTimersByTime(1);
    shareAsync.mockRejectedValue(new Error('Another share request is in progress'));

    await expect(createSharing().sharePdf(REPORT)).rejects.toThrow('in progress');

    expect(readCachedFiles()).toEqual([['backup.json', '{"matches":[]}']]);
  });
});

describe('shareText', () => {
  test('opens the share sheet with the text', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await createSharing().shareText('Riverside 2–1 Northgate');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Riverside 2–1 Northgate' });
  });
});
