import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Metadata } from 'sharp';
import { askWorker } from '../worker.ts';

// A PNG's signature and its header chunk, which must come first.
const PNG_HEADER_BYTES = 33;

// sharp can convert pixels to a profile but cannot label them with one, so the chunk is written here.
function withProfile(png: Buffer, icc: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from('iCCPicc\0\0', 'latin1'), deflateSync(icc)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(content.length - 'iCCP'.length);
  checksum.writeUInt32BE(crc32(content));
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    length,
    content,
    checksum,
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

/** sharp reads a HEIC file's header but not its pixels. The PNG is upright and keeps the colour profile. */
export async function heicToPng(file: string, { icc, hasAlpha }: Metadata): Promise<Buffer> {
  const { width, height, data } = await askWorker<{ width: number; height: number; data: Uint8ClampedArray }>(
    new URL('./heic.worker.ts', import.meta.url),
    file,
  );
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  const png = await (hasAlpha ? image : image.removeAlpha()).png({ compressionLevel: 0 }).toBuffer();
  return icc ? withProfile(png, icc) : png;
}
