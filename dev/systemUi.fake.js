export function createFakeSystemUi() {
  const fake = {
    appearance: 'system',
    backgroundColor: null,

    setAppearance(appearance) {
      fake.appearance = appearance;
    },
    async setBackgroundColor(color) {
      fake.backgroundColor = color;
    },
  };
  return fake;
}
