/** A FilePicker that picks a file containing `fileText`, or cancels while that is null. */
export function createFakeFilePicker() {
  const fake = {
    fileText: null,

    async pickFile() {
      const text = fake.fileText;
      if (text === null) {
        return null;
      }
      return { sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
    },
  };
  return fake;
}
