// Lossless metadata removal. Only allowlisted segments are copied, so unknown ones and trailing bytes are dropped,
// and a clean image comes out byte-identical. A truncated container throws `RangeError`.

const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
/** The length, type and CRC fields. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const PNG_PIXEL_CHUNKS = ["IHDR", "PLTE", "tRNS", "IDAT", "IEND"];
const PNG_DISPLAY_CHUNKS = ["gAMA", "cHRM", "sRGB", "cICP", "sBIT", "bKGD", "pHYs"];
const PNG_RETAINED_CHUNKS = new Set([...PNG_PIXEL_CHUNKS, ...PNG_DISPLAY_CHUNKS]);

const MARKER_PREFIX = 0xff;
const MARKER = {
  SOF0: 0xc0,
  SOF15: 0xcf,
  RST0: 0xd0,
  RST7: 0xd7,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  DQT: 0xdb,
  DRI: 0xdd,
  APP0: 0xe0,
  APP2: 0xe2,
  APP14: 0xee,
};
const JPEG_SIGNATURE = Buffer.from([MARKER_PREFIX, MARKER.SOI]);
const JPEG_TERMINATOR = Buffer.from([MARKER_PREFIX, MARKER.EOI]);
/** The marker and length fields. */
const SEGMENT_HEADER_BYTES = 4;
/** The identifier, version and density. The thumbnail's width, height and pixels follow. */
const JFIF_FIELD_BYTES = 12;
const EMPTY_JFIF_THUMBNAIL = Buffer.from([0, 0]);
/** The identifier, version, flags and colour transform. Some encoders append private data. */
const ADOBE_FIELD_BYTES = 12;

function hasPrefix(bytes: Buffer, prefix: Buffer | string): boolean {
  return bytes.subarray(0, prefix.length).equals(Buffer.from(prefix));
}

export function isPng(bytes: Buffer): boolean {
  return hasPrefix(bytes, PNG_SIGNATURE);
}

export function isJpeg(bytes: Buffer): boolean {
  return hasPrefix(bytes, JPEG_SIGNATURE);
}

export function stripPngMetadata(bytes: Buffer, keepColorProfile: boolean): Buffer {
  const parts: Buffer[] = [PNG_SIGNATURE];
  let offset = PNG_SIGNATURE.length;
  let type = "";
  while (type !== "IEND") {
    const end = offset + PNG_CHUNK_OVERHEAD_BYTES + bytes.readUInt32BE(offset);
    if (end > bytes.length) throw new RangeError(`The PNG chunk at offset ${offset} is truncated`);
    type = bytes.toString("latin1", offset + 4, offset + 8);
    if (PNG_RETAINED_CHUNKS.has(type) || (type === "iCCP" && keepColorProfile)) parts.push(bytes.subarray(offset, end));
    offset = end;
  }
  return Buffer.concat(parts);
}

function createJpegSegment(marker: number, ...fields: Buffer[]): Buffer {
  const segment = Buffer.concat([Buffer.from([MARKER_PREFIX, marker, 0, 0]), ...fields]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return segment;
}

/** Returns the part of `segment` that affects decoding. JFIF and Adobe segments declare the colour transform. */
function stripJpegSegment(marker: number, segment: Buffer, keepColorProfile: boolean): Buffer | null {
  const payload = segment.subarray(SEGMENT_HEADER_BYTES);
  switch (marker) {
    case MARKER.APP0:
      return hasPrefix(payload, "JFIF\0")
        ? createJpegSegment(marker, payload.subarray(0, JFIF_FIELD_BYTES), EMPTY_JFIF_THUMBNAIL)
        : null;
    case MARKER.APP2:
      return hasPrefix(payload, "ICC_PROFILE\0") && keepColorProfile ? segment : null;
    case MARKER.APP14:
      return hasPrefix(payload, "Adobe") ? createJpegSegment(marker, payload.subarray(0, ADOBE_FIELD_BYTES)) : null;
    case MARKER.SOS:
    case MARKER.DQT:
    case MARKER.DRI:
      return segment;
    default:
      // Frame headers and entropy coding tables.
      return marker >= MARKER.SOF0 && marker <= MARKER.SOF15 ? segment : null;
  }
}

/** Returns the offset of the marker that ends the entropy-coded data at `start`. */
function findScanEnd(bytes: Buffer, start: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, start);
  while (offset !== -1) {
    const marker = bytes.readUInt8(offset + 1);
    const isScanData = marker === 0 || (marker >= MARKER.RST0 && marker <= MARKER.RST7);
    if (!isScanData) return offset;
    offset = bytes.indexOf(MARKER_PREFIX, offset + 2);
  }
  throw new RangeError(`The JPEG scan at offset ${start} is truncated`);
}

export function stripJpegMetadata(bytes: Buffer, keepColorProfile: boolean): Buffer {
  const parts: Buffer[] = [JPEG_SIGNATURE];
  let offset = JPEG_SIGNATURE.length;
  for (;;) {
    if (bytes[offset] !== MARKER_PREFIX) throw new RangeError(`Expected a JPEG marker at offset ${offset}`);
    // Any number of fill bytes may precede a marker.
    while (bytes[offset + 1] === MARKER_PREFIX) offset += 1;
    const marker = bytes.readUInt8(offset + 1);
    if (marker === MARKER.EOI) return Buffer.concat([...parts, JPEG_TERMINATOR]);
    const payloadEnd = offset + 2 + bytes.readUInt16BE(offset + 2);
    const end = marker === MARKER.SOS ? findScanEnd(bytes, payloadEnd) : payloadEnd;
    const segment = stripJpegSegment(marker, bytes.subarray(offset, end), keepColorProfile);
    if (segment) parts.push(segment);
    offset = end;
  }
}
