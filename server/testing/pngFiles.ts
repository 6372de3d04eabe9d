import { crc32, deflateSync } from 'node:zlib';

const u32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer).reverse();

function chunk(type: string, content: Buffer) {
  const named = Buffer.concat([Buffer.from(type), content]);
  return Buffer.concat([u32(content.length), named, u32(crc32(named))]);
}

/** A tiny black PNG with four 16-bit channels. Past `dataBytes` its pixels are missing. */
export function blackPng(width: number, height: number, { interlaced = false, dataBytes = 1024 } = {}) {
  const header = Buffer.concat([u32(width), u32(height), Buffer.of(16, 6, 0, 0, Number(interlaced))]);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(Buffer.alloc(dataBytes))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
