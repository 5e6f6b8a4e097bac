const BYTES_PER_GROUP = 3;
const CHARACTERS_PER_GROUP = 4;

/** "/9j/" encodes FF D8 FF, the signature of a JPEG file. */
const JPEG_BASE64 = /^\/9j\/[A-Za-z0-9+/]+={0,2}$/;

export function isJpegBase64(text: string): boolean {
  return text.length % CHARACTERS_PER_GROUP === 0 && JPEG_BASE64.test(text);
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
