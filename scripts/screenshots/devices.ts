export interface Device {
  size: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  directoryName: string;
  fileNameSuffix: string;
}

function createDevice(
  [width, height]: [number, number],
  [top, bottom]: [number, number],
  directoryName: string,
  fileNameSuffix = '',
): Device {
  const viewport = { width, height };
  const size = `${width}x${height}`;
  return { size, viewport, insets: { top, bottom }, directoryName, fileNameSuffix };
}

export const PHONE = createDevice([390, 844], [47, 34], 'phone');
export const TABLETS = [
  createDevice([820, 1180], [24, 20], 'tablet', '-portrait'),
  createDevice([1180, 820], [24, 20], 'tablet', '-landscape'),
];
const SMALL_PHONE = createDevice([360, 640], [24, 0], 'small-phone');

export function getDevice(size: string): Device {
  const devices = [SMALL_PHONE, PHONE, ...TABLETS];
  const device = devices.find((candidate) => candidate.size === size);
  if (!device) {
    const sizes = devices.map((candidate) => candidate.size).join(', ');
    throw new Error(`Unknown size "${size}"; expected ${sizes}`);
  }
  return device;
}
