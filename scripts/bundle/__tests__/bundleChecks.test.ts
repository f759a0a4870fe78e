import { type Bundle, findBundleProblems, formatSizes } from '../bundleChecks';

const CHIME = { path: 'assets/audio/effects/chime.m4a', hash: 'chime-hash' };
const BUNDLE: Bundle = {
  platform: 'ios',
  sourcePaths: ['index.ts', 'node_modules/library/dev/index.js', CHIME.path],
  files: [
    { kind: 'bytecode', size: 4_000_000, hash: 'bytecode-hash' },
    { kind: 'audio', size: 500_000, hash: CHIME.hash },
  ],
};

test('accepts a bundle that holds every required asset', () => {
  expect(findBundleProblems(BUNDLE, [CHIME])).toEqual([]);
});

test.each([
  ['no module imports', { path: 'assets/audio/copy.m4a', hash: CHIME.hash }],
  ['the export omits', { path: CHIME.path, hash: 'other-hash' }],
])('reports an asset that %s', (_, asset) => {
  expect(findBundleProblems(BUNDLE, [asset])).toEqual([`The ios bundle lacks ${asset.path}`]);
});

test.each(['dev/sampleData.ts', 'test/fakes/fakePhotos.ts', 'src/stores/__tests__/fixture.ts'])(
  'reports the tooling module %s',
  (sourcePath) => {
    expect(findBundleProblems({ ...BUNDLE, sourcePaths: [sourcePath] }, [])).toEqual([
      `The ios bundle contains ${sourcePath}`,
    ]);
  },
);

test('reports a bundle over the size limit', () => {
  const files = [...BUNDLE.files, { kind: 'images', size: 21_000_000, hash: 'image' } as const];

  expect(findBundleProblems({ ...BUNDLE, files }, [])).toEqual([
    'The ios bundle is 25.50 MB; the limit is 25.00 MB',
  ]);
});

test('prints the size and file count of each kind', () => {
  expect(formatSizes(BUNDLE)).toBe('ios: 4.50 MB = audio 0.50 MB (1) + bytecode 4.00 MB (1)');
});
