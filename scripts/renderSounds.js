// Synthesizes the WAV files in assets/sounds. Run: node scripts/renderSounds.js
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'sounds');
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.89;
const FADE_SECONDS = 0.008;

// A phone speaker emits little below 700 Hz and hearing is most sensitive from 2 to 4 kHz, so each
// timbre has its energy in between. Entry n is the amplitude of harmonic n + 1.
const HORN = [0.25, 0.7, 1, 1, 0.9, 0.8, 0.6, 0.4, 0.2];
const BEEP = [1, 0.35, 0.3];

function createNote(startSeconds, durationSeconds, frequencyHz, harmonics = BEEP) {
  return { startSeconds, durationSeconds, frequencyHz, harmonics };
}

function createRisingTriad(startSeconds) {
  return [
    createNote(startSeconds, 0.14, 1319),
    createNote(startSeconds + 0.16, 0.14, 1661),
    createNote(startSeconds + 0.32, 0.3, 1976),
  ];
}

// The sounds differ in rhythm as well as pitch, because wind masks pitch first.
const SOUNDS = {
  period_end: [createNote(0, 3, 440, HORN), createNote(0, 3, 554, HORN)],
  card_expiry: [...createRisingTriad(0), ...createRisingTriad(0.9)],
  reminder: [createNote(0, 0.25, 1568), createNote(0.35, 0.4, 1175)],
  timer_warning: [createNote(0, 0.1, 2349), createNote(0.2, 0.1, 2349), createNote(0.4, 0.1, 2349)],
  timer_end: [createNote(0, 0.9, 784, HORN)],
};

function getNoteAmplitude({ startSeconds, durationSeconds, frequencyHz, harmonics }, timeSeconds) {
  const elapsedSeconds = timeSeconds - startSeconds;
  const edgeDistanceSeconds = Math.min(elapsedSeconds, durationSeconds - elapsedSeconds);
  if (edgeDistanceSeconds <= 0) {
    return 0;
  }
  const envelope = Math.min(1, edgeDistanceSeconds / FADE_SECONDS);
  const waveform = harmonics.reduce((sum, amplitude, index) => {
    // Schroeder phases lower the crest factor, which makes the sound louder at the same peak.
    const phase = (Math.PI * index * (index + 1)) / harmonics.length;
    const angle = 2 * Math.PI * frequencyHz * (index + 1) * elapsedSeconds;
    return sum + amplitude * Math.sin(angle + phase);
  }, 0);
  return envelope * waveform;
}

function synthesizeSamples(notes) {
  const endSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const samples = Array.from({ length: Math.ceil(endSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

function encodeWav(samples) {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * 32_767), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

function writeSound(name, samples) {
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  writeSound(name, synthesizeSamples(notes));
}
writeSound('silence', new Array(SAMPLE_RATE_HZ / 2).fill(0));
