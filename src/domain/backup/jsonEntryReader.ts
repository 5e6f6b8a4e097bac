import { getManyValues, none } from 'stream-chain/defs.js';
import { Assembler } from 'stream-json/core/assembler.js';
import { jsonParser, type Token } from 'stream-json/core/parser.js';
import { AppError } from '../errors';
import {
  assertWithinLimit,
  ENTRY_LENGTH_LIMIT,
  MAX_NESTING_DEPTH,
} from './backupLimits';

/**
 * A field of the root object, or one member of such a field. An array or object
 * field has an empty `value` and is followed by its members. `key` is empty for
 * an array element.
 */
export type JsonEntry =
  | { type: 'field'; fieldName: string; value: unknown }
  | { type: 'member'; fieldName: string; key: string; value: unknown };

interface JsonEntryReader {
  /** Returns the entries that `bytes` completes. */
  readChunk(bytes: Uint8Array): JsonEntry[];
  assertComplete(): void;
}

const FIELD_DEPTH = 1;
const MEMBER_DEPTH = 2;

/** Splits the UTF-8 text of one JSON object into entries, buffering at most one of them. */
export function createJsonEntryReader(): JsonEntryReader {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parseText = jsonParser({
    streamValues: false,
    maxDepth: MAX_NESTING_DEPTH,
  });
  const assembler = new Assembler();
  /** The number of open containers outside of `assembler`. */
  let depth = 0;
  let fieldName = '';
  let memberKey = '';
  /** The byte count of the chunks since the last one that completed an entry. */
  let bufferedByteCount = 0;

  function tokenizeChunk(bytes: Uint8Array): Token[] {
    try {
      const tokens = parseText(decoder.decode(bytes, { stream: true }));
      return tokens === none ? [] : getManyValues(tokens);
    } catch (error) {
      // The parser throws a RangeError past `maxDepth`.
      throw new AppError(
        error instanceof RangeError
          ? 'backupNestedTooDeeply'
          : 'backupMalformed',
        `parsing failed: ${String(error)}`,
      );
    }
  }

  function readField(token: Token): JsonEntry {
    const value = assembler.consume(token).current;
    if (!assembler.done) {
      assembler.dropToLevel(0);
      depth = MEMBER_DEPTH;
      memberKey = '';
    }
    return { type: 'field', fieldName, value };
  }

  function readMember(token: Token): JsonEntry | null {
    const { done, current: value } = assembler.consume(token);
    return done ? { type: 'member', fieldName, key: memberKey, value } : null;
  }

  function readToken(token: Token): JsonEntry | null {
    if (!assembler.done) {
      return readMember(token);
    }
    if (depth === 0) {
      depth = FIELD_DEPTH;
    } else if (token.name === 'endObject' || token.name === 'endArray') {
      depth -= 1;
    } else if (token.name === 'keyValue' && depth === FIELD_DEPTH) {
      fieldName = token.value;
    } else if (token.name === 'keyValue') {
      // Callers retain photo keys, and a substring can keep its whole chunk in memory.
      memberKey = structuredClone(token.value);
    } else {
      return depth === FIELD_DEPTH ? readField(token) : readMember(token);
    }
    return null;
  }

  return {
    readChunk(bytes: Uint8Array): JsonEntry[] {
      const entries = tokenizeChunk(bytes)
        .map(readToken)
        .filter(entry => entry !== null);
      bufferedByteCount =
        entries.length === 0 ? bufferedByteCount + bytes.length : 0;
      assertWithinLimit(bufferedByteCount, ENTRY_LENGTH_LIMIT);
      return entries;
    },

    assertComplete(): void {
      if (depth > 0) {
        throw new AppError(
          'backupTruncated',
          `input ends in or after field "${fieldName}"`,
        );
      }
    },
  };
}
