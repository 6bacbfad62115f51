import { openBrowserAsync } from 'expo-web-browser';
import { createBrowser } from './browser';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('opens the URL in the browser', async () => {
  openBrowserAsync.mockResolvedValue({ type: 'opened' });

  await createBrowser().openUrl('https://example.org/rules');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/rules');
});

test('rejects when the device has no browser', async () => {
  openBrowserAsync.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(createBrowser().openUrl('https://example.org/rules')).rejects.toThrow(
    'No matching browser activity found',
  );
});
