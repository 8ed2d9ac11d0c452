import { writeFileSync } from 'node:fs';

const TARGET = new URL('../../../mobile/assets/rest-end.wav', import.meta.url);
const SAMPLE_RATE = 22_050;
const SECONDS = 0.9;

/** A rising A major chord, high enough to be heard over music. */
const NOTES = [
  { hertz: 880, from: 0 },
  { hertz: 1108.73, from: 0.13 },
  { hertz: 1318.51, from: 0.26 },
];

/** A struck bar: a quick attack, a long decay and one overtone. */
function strike(hertz: number, time: number) {
  if (time < 0) return 0;
  const phase = 2 * Math.PI * hertz * time;
  const envelope = Math.min(1, time / 0.004) * Math.exp(-8 * time);
  return envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

const samples = Int16Array.from({ length: SECONDS * SAMPLE_RATE }, (_, index) =>
  NOTES.reduce(
    (sum, { hertz, from }) => sum + 18_000 * strike(hertz, index / SAMPLE_RATE - from),
    0,
  ),
);

const header = Buffer.alloc(44);
header.write('RIFF', 0);
header.writeUInt32LE(36 + samples.byteLength, 4);
header.write('WAVEfmt ', 8);
header.writeUInt32LE(16, 16);
header.writeUInt16LE(1, 20); // PCM
header.writeUInt16LE(1, 22); // mono
header.writeUInt32LE(SAMPLE_RATE, 24);
header.writeUInt32LE(SAMPLE_RATE * samples.BYTES_PER_ELEMENT, 28);
header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
header.writeUInt16LE(16, 34); // bits a sample
header.write('data', 36);
header.writeUInt32LE(samples.byteLength, 40);

writeFileSync(TARGET, Buffer.concat([header, Buffer.from(samples.buffer)]));
