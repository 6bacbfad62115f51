/** An AppIcon that refuses every change while `isRefusing` is set. */
export function createFakeAppIcon() {
  const fake = {
    iconName: 'default',
    isRefusing: false,

    async setIcon(iconName) {
      if (fake.isRefusing) {
        throw new Error(`Fake device refused iconName=${iconName}`);
      }
      fake.iconName = iconName;
    },
  };
  return fake;
}
