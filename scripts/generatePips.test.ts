import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

const SAMPLES_PER_MS = 8;
const ZERO_LEVEL = 128;

const waveFile = new WaveFile(readFileSync(path.join(__dirname, '../assets/audio/pips.wav')));
const samples = Array.from(waveFile.getSamples(), (sample) => sample - ZERO_LEVEL);

function getSamples(startMs: number, durationMs: number) {
  return samples.slice(startMs * SAMPLES_PER_MS, (startMs + durationMs) * SAMPLES_PER_MS);
}

/** Returns each run of milliseconds that are not silent. */
function findTones() {
  const tones: { onsetMs: number; durationMs: number }[] = [];
  for (let timeMs = 0; timeMs * SAMPLES_PER_MS < samples.length; timeMs += 1) {
    if (getSamples(timeMs, 1).every((sample) => sample === 0)) {
      continue;
    }
    const lastTone = tones.at(-1);
    if (lastTone && lastTone.onsetMs + lastTone.durationMs === timeMs) {
      lastTone.durationMs += 1;
    } else {
      tones.push({ onsetMs: timeMs, durationMs: 1 });
    }
  }
  return tones;
}

function countCycles(toneSamples: number[]) {
  return toneSamples.filter((sample, index) => sample > 0 && (toneSamples[index - 1] ?? 0) <= 0)
    .length;
}

test('the bundled loop is mono 8-bit PCM at 8 kHz', () => {
  expect(waveFile.fmt).toMatchObject({
    audioFormat: 1,
    numChannels: 1,
    bitsPerSample: 8,
    sampleRate: 8000,
  });
});

test('the bundled loop lasts exactly 60 s', () => {
  expect(samples).toHaveLength(480_000);
});

test('the bundled loop has a long pip at :00 and short pips at :55 to :59', () => {
  expect(findTones()).toEqual([
    { onsetMs: 0, durationMs: 500 },
    { onsetMs: 55_000, durationMs: 100 },
    { onsetMs: 56_000, durationMs: 100 },
    { onsetMs: 57_000, durationMs: 100 },
    { onsetMs: 58_000, durationMs: 100 },
    { onsetMs: 59_000, durationMs: 100 },
  ]);
});

test('each pip is 1 kHz', () => {
  const frequenciesHz = findTones().map(
    ({ onsetMs, durationMs }) => (countCycles(getSamples(onsetMs, durationMs)) * 1000) / durationMs,
  );

  expect(frequenciesHz).toEqual([1000, 1000, 1000, 1000, 1000, 1000]);
});
