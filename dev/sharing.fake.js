/** A Sharing service that records what was shared, and rejects while `isFailing` is set. */
export function createFakeSharing() {
  async function recordItem(item) {
    if (fake.isFailing) {
      throw new Error(`Fake share sheet failed: type=${item.type}`);
    }
    fake.sharedItems.push(item);
  }

  const fake = {
    sharedItems: [],
    isFailing: false,

    sharePdf: (options) => recordItem({ type: 'pdf', ...options }),
    shareJson: (options) => recordItem({ type: 'json', ...options }),
    shareText: (text) => recordItem({ type: 'text', text }),
  };
  return fake;
}
