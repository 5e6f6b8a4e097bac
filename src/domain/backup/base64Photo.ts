const BYTES_PER_GROUP = 3;
const CHARACTERS_PER_GROUP = 4;

/** Encodes the bytes FF D8 FF. */
const JPEG_SIGNATURE = '/9j/';
const BASE64_PATTERN = /^[A-Za-z0-9+/]*={0,2}$/;

export function hasJpegSignature(base64: string): boolean {
  return base64.startsWith(JPEG_SIGNATURE);
}

export function isJpegBase64(text: string): boolean {
  return (
    hasJpegSignature(text) &&
    text.length % CHARACTERS_PER_GROUP === 0 &&
    BASE64_PATTERN.test(text)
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
