import assert from 'node:assert/strict';
import { OVERVIEW_ITEM_COUNT } from '@/constants/limits';
import type { Overview, Top } from '@/types/overview.type';
import { assertValue, requirePrecondition, type Checker } from '../checker';

interface OverviewSection<Item> {
  name: string;
  selectTop: (overview: Overview) => Top<Item>;
  /** The items of the list route that belong on the overview. */
  currentItems: Item[] | undefined;
  /** The default is the number of `currentItems`. */
  expectedCount?: number;
}

export async function checkOverviewSection<Item extends { id: string }>(
  checker: Checker,
  section: OverviewSection<Item>,
): Promise<void> {
  await checker.checkRule('GET /overview', `${section.name} agrees with its list`, async () => {
    const currentIds = requirePrecondition(section.currentItems, 'a readable list').map(({ id }) => id);
    const { count, items } = section.selectTop(await checker.callRoute('GET /overview'));
    assertValue('count', count, section.expectedCount ?? currentIds.length);
    assertValue('items.length', items.length, Math.min(currentIds.length, OVERVIEW_ITEM_COUNT));
    for (const { id } of items) assert(currentIds.includes(id), `item ${JSON.stringify(id)} is not current`);
  });
}
