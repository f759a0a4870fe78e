const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_BYTES = 25 * BYTES_PER_MB;
const TOOLING_SOURCE = /^(dev|test|scripts)\/|^src\/.*__tests__\//;

export interface BundleFile {
  kind: 'bytecode' | 'audio' | 'images' | 'fonts' | 'other';
  size: number;
  /** The MD5 of the contents. */
  hash: string;
}

export interface Bundle {
  platform: string;
  /** Paths relative to the project directory, from the source map. */
  sourcePaths: string[];
  files: BundleFile[];
}

export interface RequiredAsset {
  path: string;
  /** The MD5 of the contents. */
  hash: string;
}

function sumSizes(files: BundleFile[]): number {
  return files.reduce((sum, file) => sum + file.size, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;
}

export function formatSizes({ platform, files }: Bundle): string {
  const kindSizes = [...new Set(files.map((file) => file.kind))].sort().map((kind) => {
    const kindFiles = files.filter((file) => file.kind === kind);
    return `${kind} ${formatMegabytes(sumSizes(kindFiles))} (${kindFiles.length})`;
  });
  return `${platform}: ${formatMegabytes(sumSizes(files))} = ${kindSizes.join(' + ')}`;
}

export function findBundleProblems(bundle: Bundle, requiredAssets: RequiredAsset[]): string[] {
  const sourcePaths = new Set(bundle.sourcePaths);
  const hashes = new Set(bundle.files.map((file) => file.hash));
  const totalSize = sumSizes(bundle.files);

  const problems = [
    ...requiredAssets
      .filter((asset) => !sourcePaths.has(asset.path) || !hashes.has(asset.hash))
      .map((asset) => `lacks ${asset.path}`),
    ...bundle.sourcePaths
      .filter((sourcePath) => TOOLING_SOURCE.test(sourcePath))
      .map((sourcePath) => `contains ${sourcePath}`),
  ];
  if (totalSize >= MAX_BUNDLE_BYTES) {
    problems.push(
      `is ${formatMegabytes(totalSize)}; the limit is ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
    );
  }
  return problems.map((problem) => `The ${bundle.platform} bundle ${problem}`);
}
