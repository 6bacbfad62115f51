/** An Alarm that records what it was asked to play. */
export function createFakeAlarm() {
  const fake = {
    playedSignals: [],
    isPlaying: false,

    async play(options) {
      fake.playedSignals.push(options);
      fake.isPlaying = true;
    },
    stop() {
      fake.isPlaying = false;
    },
  };
  return fake;
}
