/** Writes the 60 s pip loop to assets/audio. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { PIPS } from '@/constants/pips';
import { MINUTE_MS, SECOND_MS } from '@/constants/time';

const OUTPUT_PATH = path.join(__dirname, '../assets/audio/pips.wav');

/** PCM has no encoder delay or padding, so it seeks to the sample and loops without a gap. */
const SAMPLE_RATE_HZ = 8000;
const SAMPLES_PER_MS = SAMPLE_RATE_HZ / SECOND_MS;
const TONE_FREQUENCY_HZ = 1000;
/** 8-bit samples are unsigned. */
const ZERO_LEVEL = 128;
const AMPLITUDE = 99;
/** Fades each end of a pip, which would otherwise click. */
const RAMP_SAMPLE_COUNT = 2 * SAMPLES_PER_MS;

function createTone(durationMs: number): Uint8Array {
  const sampleCount = durationMs * SAMPLES_PER_MS;
  return Uint8Array.from({ length: sampleCount }, (_, index) => {
    const gain = Math.min(1, index / RAMP_SAMPLE_COUNT, (sampleCount - index) / RAMP_SAMPLE_COUNT);
    const phase = (2 * Math.PI * TONE_FREQUENCY_HZ * index) / SAMPLE_RATE_HZ;
    return ZERO_LEVEL + Math.round(AMPLITUDE * gain * Math.sin(phase));
  });
}

const samples = new Uint8Array(MINUTE_MS * SAMPLES_PER_MS).fill(ZERO_LEVEL);
for (const { onsetMs, durationMs } of PIPS) {
  samples.set(createTone(durationMs), onsetMs * SAMPLES_PER_MS);
}

const waveFile = new WaveFile();
waveFile.fromScratch(1, SAMPLE_RATE_HZ, '8', samples);
writeFileSync(OUTPUT_PATH, waveFile.toBuffer());
