import { Inflate, ZipPassThrough } from 'fflate';

import { ArchiveError } from '@/domain/backup/archiveError';

import { LOCAL_HEADER_SIZE, toDataView, type ZipEntry } from './zipDirectory';
import type { InputFile } from '../documents/documents';

const STORED_METHOD = 0;
/** Deflate expands at most 1032-fold, so one slice yields at most about 17 MB. */
const INFLATE_SLICE_SIZE = 16_384;

/** fflate exposes its CRC-32 only through its zip streams. */
function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc | 0;
}

/** Stops as soon as the output exceeds the declared size. */
function inflateEntry(entry: ZipEntry, packedBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(entry.unpackedSize);
  let length = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let offset = 0; offset < packedBytes.length; offset += INFLATE_SLICE_SIZE) {
      const endOffset = offset + INFLATE_SLICE_SIZE;
      stream.push(packedBytes.subarray(offset, endOffset), endOffset >= packedBytes.length);
    }
  } catch (cause) {
    const detail = `entry "${entry.name}" does not inflate to unpackedSize=${entry.unpackedSize}`;
    throw new ArchiveError('corrupt', detail, { cause });
  }
  return bytes.subarray(0, length);
}

async function readPackedBytes(file: InputFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await file.read(entry.headerOffset, LOCAL_HEADER_SIZE);
  if (header.length < LOCAL_HEADER_SIZE) {
    const detail = `headerOffset=${entry.headerOffset} of entry "${entry.name}" is past the end`;
    throw new ArchiveError('corrupt', detail);
  }
  const nameSize = toDataView(header).getUint16(26, true);
  const extraSize = toDataView(header).getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER_SIZE + nameSize + extraSize;
  return file.read(dataOffset, entry.packedSize);
}

/** Unpacks one entry and verifies its size and its CRC-32. */
export async function readZipEntry(file: InputFile, entry: ZipEntry): Promise<Uint8Array> {
  const packedBytes = await readPackedBytes(file, entry);
  const isStored = entry.compressionMethod === STORED_METHOD;
  const bytes = isStored ? packedBytes : inflateEntry(entry, packedBytes);
  if (bytes.length !== entry.unpackedSize || computeCrc(bytes) !== entry.crc) {
    throw new ArchiveError('corrupt', `entry "${entry.name}" has the wrong size or CRC`);
  }
  return bytes;
}
