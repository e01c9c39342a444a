import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { EncodedSourceMap } from '@jridgewell/trace-mapping';

import { PROJECT_ROOT, runExpoTool } from './runExpoTool';

/** React Native ships no Hermes compiler for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export interface AndroidBundle {
  /** Hermes bytecode, or JavaScript if `HAS_HERMES_COMPILER` is false. */
  code: Buffer;
  /** Each source path starts with a slash, which stands for the project root. */
  sourceMap: EncodedSourceMap & { sources: string[] };
  /** Relative to the project root. */
  assetPaths: string[];
}

/** Exports the release bundle to a temporary directory, and reads it back. */
export async function exportAndroidBundle(): Promise<AndroidBundle> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sixpip-export-'));
  const readOutput = (file: string): Promise<Buffer> => readFile(path.join(outputDirectory, file));
  const readJson = async <Value>(file: string): Promise<Value> =>
    JSON.parse(String(await readOutput(file)));

  try {
    await runExpoTool('expo', [
      'export',
      '--platform=android',
      '--source-maps',
      '--dump-assetmap',
      `--output-dir=${outputDirectory}`,
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ]);
    const metadata = await readJson<{ fileMetadata: { android: { bundle: string } } }>(
      'metadata.json',
    );
    const bundlePath = metadata.fileMetadata.android.bundle;
    const assetMap = await readJson<Record<string, { files: string[] }>>('assetmap.json');
    return {
      code: await readOutput(bundlePath),
      sourceMap: await readJson(`${bundlePath}.map`),
      assetPaths: Object.values(assetMap)
        .flatMap((asset) => asset.files)
        .map((file) => path.relative(PROJECT_ROOT, file)),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
