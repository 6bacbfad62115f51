/** Returns the `{ backgroundColor, contentColor, statusBarStyle }` that show the clock's state. */
export function getClockColors(state, colors) {
  if (state === 'paused') {
    return {
      backgroundColor: colors.pausedClock,
      contentColor: colors.onPausedClock,
      statusBarStyle: 'dark',
    };
  }
  if (state === 'break') {
    return {
      backgroundColor: colors.breakClock,
      contentColor: colors.onBreakClock,
      statusBarStyle: 'light',
    };
  }
  return { backgroundColor: colors.appBar, contentColor: colors.onAppBar, statusBarStyle: 'light' };
}
