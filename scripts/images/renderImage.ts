import sharp from 'sharp';

import type { ImageSource } from './imageSources';

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** Rasterizes and encodes a source. Rejects when its SVG is absent or malformed. */
export async function renderImage({ svg, size, encoding }: ImageSource): Promise<Buffer> {
  if (svg === undefined) throw new Error('no source: expected an SVG file or a Noto icon name');
  const image = sharp(Buffer.from(svg));
  if (size !== undefined) image.resize(size, size, { fit: 'contain', background: TRANSPARENT });
  if (encoding.format === 'png') return image.png({ compressionLevel: 9 }).toBuffer();
  const { quality, alphaQuality } = encoding;
  // smartSubsample prevents colour fringes along the edges of saturated flat shapes.
  return image.webp({ quality, alphaQuality, smartSubsample: true, effort: 5 }).toBuffer();
}
