import {createTurns} from './turns.js';

// Android can't read back a value of about 2 MB. A piece stays well below
// that at three bytes a character, also once it is encrypted.
const PIECE_LENGTH = 200_000;
const PIECE = new RegExp(`[^]{1,${PIECE_LENGTH}}[\\uDC00-\\uDFFF]?`, 'g');

/**
 * JSON values of any size on top of the device's strings. Calls take effect in
 * the order they were made, and a write cut short leaves the earlier value.
 */
export function createStorage(strings) {
  const inTurn = createTurns();
  const keysFrom = async (prefix) =>
    (await strings.getAllKeys()).filter((key) => key.startsWith(prefix));
  const piecesPrefix = (key) => `piece/${key}#`;
  const removeKeys = (keys) =>
    Promise.all(keys.map((key) => strings.removeItem(key)));

  async function read(key) {
    const {value, pieces} = JSON.parse((await strings.getItem(key)) ?? '{}');
    if (!pieces) return value;
    const texts = await Promise.all(pieces.map((at) => strings.getItem(at)));
    return texts.every(Boolean) ? JSON.parse(texts.join('')).value : undefined;
  }

  async function writeInPieces(key, text) {
    // Fresh keys each time, so the earlier value stays whole until the last step.
    const prefix = piecesPrefix(key) + Math.random().toString(36).slice(2);
    const pieces = [];
    try {
      for (const piece of text.match(PIECE)) {
        pieces.push(`${prefix}/${pieces.length}`);
        await strings.setItem(pieces.at(-1), piece);
      }
      await strings.setItem(key, JSON.stringify({pieces}));
    } catch (error) {
      await removeKeys(pieces);
      throw error;
    }
    return pieces;
  }

  async function write(key, value) {
    const text = JSON.stringify({value});
    let pieces = [];
    if (text.length > PIECE_LENGTH) pieces = await writeInPieces(key, text);
    else await strings.setItem(key, text);
    const stored = await keysFrom(piecesPrefix(key));
    await removeKeys(stored.filter((piece) => !pieces.includes(piece)));
  }

  async function remove(key) {
    await strings.removeItem(key);
    await removeKeys(await keysFrom(piecesPrefix(key)));
  }

  /** Every value under a prefix, by the rest of its key. */
  async function readAll(prefix) {
    const keys = await keysFrom(prefix);
    const pairs = await Promise.all(
      keys.map(async (key) => [key.slice(prefix.length), await read(key)]),
    );
    return Object.fromEntries(pairs.filter(([, value]) => value !== undefined));
  }

  async function removeAll(prefix) {
    await removeKeys(await keysFrom(prefix));
    await removeKeys(await keysFrom(`piece/${prefix}`));
  }

  return {
    read: inTurn(read),
    write: inTurn(write),
    remove: inTurn(remove),
    readAll: inTurn(readAll),
    removeAll: inTurn(removeAll),
  };
}
