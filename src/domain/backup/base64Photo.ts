const BYTES_PER_GROUP = 3;
const CHARACTERS_PER_GROUP = 4;

/** Encodes the bytes FF D8 FF. */
const JPEG_SIGNATURE = '/9j/';
const JPEG_END_MARKER = '\xff\xd9';
/** An encoder can append padding after the end marker. */
const END_MARKER_SEARCH_LENGTH = 1024 * CHARACTERS_PER_GROUP;
const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;

/** `base64` must be valid base64. A truncated JPEG has no end marker. */
export function hasJpegMarkers(base64: string): boolean {
  return (
    base64.startsWith(JPEG_SIGNATURE) &&
    atob(base64.slice(-END_MARKER_SEARCH_LENGTH)).includes(JPEG_END_MARKER)
  );
}

export function isJpegBase64(text: string): boolean {
  return (
    text.length % CHARACTERS_PER_GROUP === 0 &&
    BASE64_PATTERN.test(text) &&
    hasJpegMarkers(text)
  );
}

export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / BYTES_PER_GROUP) * CHARACTERS_PER_GROUP;
}

export function getDecodedByteCount(base64: string): number {
  const paddingLength =
    Number(base64.endsWith('=')) + Number(base64.endsWith('=='));
  return (
    (base64.length / CHARACTERS_PER_GROUP) * BYTES_PER_GROUP - paddingLength
  );
}
