// Shapes that many routes share. An answer's schema is plain: it documents the
// answer and drops every field that it doesn't name.
import {recordId, z} from '../domain/fields.js';

export const byId = z.object({id: recordId});

export const noContent = {204: z.null().describe('Done')};

export const listOf = (item) =>
  z.object({items: z.array(item), nextCursor: z.string().nullable()});

export const wholeList = (items) => ({items, nextCursor: null});

/** One page from up to `size + 1` rows, where the extra row shows that more follow. */
export function pageOf(rows, size, cursorOf) {
  const items = rows.slice(0, size);
  return {
    items,
    nextCursor: rows.length > size ? String(cursorOf(items.at(-1))) : null,
  };
}
