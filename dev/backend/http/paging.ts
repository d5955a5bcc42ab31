import { pageQuerySchema } from '@/contract/routes';
import type { Page } from '@/types/common.type';
import { ApiError } from '../domain/api-error';
import type { BackendContext } from './context';
import { parseInput } from './input';

/** A cursor is a sort key, not an offset, so a new item does not shift the following pages. */
interface SortKey {
  timeMs: number;
  insertionIndex: number;
}

interface SortOptions<Item> {
  /** Without it, items are sorted by insertion. */
  getTime?: (item: Item) => string;
  isAscending?: boolean;
}

function parseCursor(cursor: string): SortKey {
  const match = /^(-?\d+)_(\d+)$/.exec(cursor);
  if (!match) throw new ApiError(400, 'invalidInput', 'cursor: Expected the nextCursor of a previous page');
  return { timeMs: Number(match[1]), insertionIndex: Number(match[2]) };
}

export function sendPage<Item>(
  context: BackendContext,
  items: Item[],
  { getTime, isAscending = false }: SortOptions<Item> = {},
): Response {
  const { cursor, limit } = parseInput(pageQuerySchema, context.req.query());
  const cursorKey = cursor ? parseCursor(cursor) : undefined;
  const compareKeys = (first: SortKey, second: SortKey): number =>
    (first.timeMs - second.timeMs || first.insertionIndex - second.insertionIndex) * (isAscending ? 1 : -1);

  const entries = items
    .map((item, insertionIndex) => ({
      item,
      insertionIndex,
      timeMs: getTime ? Date.parse(getTime(item)) : 0,
    }))
    .filter((entry) => !cursorKey || compareKeys(entry, cursorKey) > 0)
    .sort(compareKeys);
  const cursorEntry = entries.length > limit ? entries[limit - 1] : undefined;
  const page: Page<unknown> = {
    items: entries.slice(0, limit).map((entry) => entry.item),
    nextCursor: cursorEntry ? `${cursorEntry.timeMs}_${cursorEntry.insertionIndex}` : null,
  };
  return context.json(page);
}
