import { openBrowserAsync } from 'expo-web-browser';

/** @returns {import('./interfaces').Browser} */
export function createBrowser() {
  return {
    async openUrl(url) {
      await openBrowserAsync(url);
    },
  };
}
