import { createJsonEntryReader } from './jsonEntryReader';

const BYTES = Buffer.from(
  '{"version":12,"photos":{"é":"🪜"},"items":[{"tags":[null]},true]}',
);

test('returns the same entries wherever a chunk ends', () => {
  for (let splitIndex = 0; splitIndex <= BYTES.length; splitIndex += 1) {
    const reader = createJsonEntryReader();

    expect([
      ...reader.readChunk(BYTES.subarray(0, splitIndex)),
      ...reader.readChunk(BYTES.subarray(splitIndex)),
    ]).toEqual([
      { type: 'field', fieldName: 'version', value: 12 },
      { type: 'field', fieldName: 'photos', value: {} },
      { type: 'member', fieldName: 'photos', key: 'é', value: '🪜' },
      { type: 'field', fieldName: 'items', value: [] },
      { type: 'member', fieldName: 'items', key: '', value: { tags: [null] } },
      { type: 'member', fieldName: 'items', key: '', value: true },
    ]);
  }
});

test('reports truncation wherever the input ends', () => {
  for (let byteCount = 1; byteCount < BYTES.length; byteCount += 1) {
    const reader = createJsonEntryReader();
    reader.readChunk(BYTES.subarray(0, byteCount));

    expect(reader.assertComplete).toThrow(
      expect.objectContaining({ code: 'backupTruncated' }),
    );
  }
});
