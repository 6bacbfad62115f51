/** A Browser that records the URLs, and rejects while `isFailing` is set. */
export function createFakeBrowser() {
  const fake = {
    openedUrls: [],
    isFailing: false,

    async openUrl(url) {
      if (fake.isFailing) {
        throw new Error(`Fake browser cannot open url=${url}`);
      }
      fake.openedUrls.push(url);
    },
  };
  return fake;
}
