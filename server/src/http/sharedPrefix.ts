import { constants, crc32, deflateRawSync } from 'node:zlib';
import { digest } from '../digest';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
// Below this, starting a compressor costs more time than it saves bytes.
const STORED_TAIL_BYTES = 1024;

/** A final deflate block that holds its bytes as they are (RFC 1951, 3.2.4). */
function storedBlock(bytes: Buffer): Buffer[] {
  const header = Buffer.from([1, 0, 0, 0, 0]);
  header.writeUInt16LE(bytes.length, 1);
  header.writeUInt16LE(0xffff - bytes.length, 3);
  return [header, bytes];
}

/** The start of many replies, compressed once and finished for each reader. */
export class SharedPrefix {
  readonly hash: string;
  private readonly bytes: Buffer;
  private readonly deflated: Buffer;
  private readonly checksum: number;

  constructor(text: string) {
    this.hash = digest(text);
    this.bytes = Buffer.from(text);
    this.checksum = crc32(this.bytes);
    // A sync flush ends on a byte boundary and leaves the stream open.
    this.deflated = deflateRawSync(this.bytes, {
      finishFlush: constants.Z_SYNC_FLUSH,
    });
  }

  plainWith(tail: string): Buffer {
    return Buffer.concat([this.bytes, Buffer.from(tail)]);
  }

  gzipWith(tail: string): Buffer {
    const bytes = Buffer.from(tail);
    const ending =
      bytes.length < STORED_TAIL_BYTES
        ? storedBlock(bytes)
        : [deflateRawSync(bytes)];
    const trailer = Buffer.alloc(8);
    trailer.writeUInt32LE(crc32(bytes, this.checksum), 0);
    trailer.writeUInt32LE(this.bytes.length + bytes.length, 4);
    return Buffer.concat([GZIP_HEADER, this.deflated, ...ending, trailer]);
  }
}
