export function createFakeScreenReader() {
  const announcements = [];
  return {
    announcements,
    announce(text) {
      announcements.push(text);
    },
  };
}
