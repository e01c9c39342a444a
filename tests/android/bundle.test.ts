import path from 'node:path';

import {
  type AndroidBundle,
  exportAndroidBundle,
  HAS_HERMES_COMPILER,
} from '../../scripts/exportAndroidBundle';

let bundle: AndroidBundle;

beforeAll(async () => {
  bundle = await exportAndroidBundle();
});

function getTopLevelNames(filePaths: string[]) {
  return [...new Set(filePaths.map((filePath) => filePath.split('/').find(Boolean)))].sort();
}

function findSources(pattern: RegExp) {
  return bundle.sourceMap.sources.filter((sourcePath) => pattern.test(sourcePath));
}

describe('the release bundle', () => {
  // Without the compiler, on Linux on Arm, Jest reports this test as skipped.
  const itWithHermes = HAS_HERMES_COMPILER ? it : it.skip;

  itWithHermes('starts with the magic number of Hermes bytecode', () => {
    expect(bundle.code.toString('hex', 0, 8)).toBe('c61fbc03c103191f');
  });

  it('holds no code or asset from dev, tests or the other development directories', () => {
    const filePaths = [...findSources(/^\//), ...bundle.assetPaths];

    expect(getTopLevelNames(filePaths)).toEqual([
      'assets',
      'index.ts',
      'modules',
      'node_modules',
      'src',
    ]);
  });

  it('holds no library that only the preview or the tests use', () => {
    expect(findSources(/react-native-web|react-dom|lokijs|canvaskit|better-sqlite3/)).toEqual([]);
  });

  it('holds single Paper components, not the index of the whole library', () => {
    expect(findSources(/react-native-paper\/(src|lib\/\w+)\/index/)).toEqual([]);
  });

  it('holds only the icon font and three Nunito weights', () => {
    const fontPaths = bundle.assetPaths.filter((assetPath) => /\.[ot]tf$/.test(assetPath));

    expect(fontPaths.map((fontPath) => path.basename(fontPath)).sort()).toEqual([
      'MaterialCommunityIcons.ttf',
      'Nunito_400Regular.ttf',
      'Nunito_600SemiBold.ttf',
      'Nunito_700Bold.ttf',
    ]);
  });
});
