import assert from 'node:assert/strict';
import type { Page } from '@/types/common.type';
import { assertValue, requirePrecondition, type Checker, type RouteRequest } from '../checker';
import type { RouteName, RouteResponse } from '../routes';

interface Identified {
  id: string;
}

type RouteReturning<Output> = {
  [Name in RouteName]: RouteResponse<Name> extends Output ? Name : never;
}[RouteName];
type ListRouteName = RouteReturning<Page<Identified>>;
type ListItem<Name extends ListRouteName> = RouteResponse<Name> extends Page<infer Item> ? Item : never;

interface ListOptions<Item> {
  request?: RouteRequest;
  /** Distinguishes the results of a route that is checked more than once. */
  label?: string;
  /** Must not decrease from one item to the next. */
  getSortKey?: (item: Item) => number;
}

export async function fetchAllItems<Name extends ListRouteName>(
  checker: Checker,
  name: Name,
  request: RouteRequest = {},
): Promise<ListItem<Name>[]> {
  const items: Identified[] = [];
  const cursors = new Set<string>();
  let query = request.query;
  while (true) {
    const page = await fetchPage(checker, name, { ...request, query });
    items.push(...page.items);
    if (!page.nextCursor) return items as ListItem<Name>[];
    assert(!cursors.has(page.nextCursor), `nextCursor ${JSON.stringify(page.nextCursor)} repeats`);
    assert(page.items.length > 0, 'an empty page has a nextCursor');
    cursors.add(page.nextCursor);
    query = { ...query, cursor: page.nextCursor };
  }
}

function fetchPage(checker: Checker, name: ListRouteName, request: RouteRequest): Promise<Page<Identified>> {
  return checker.callRoute(name, request);
}

async function verifyPaging(
  checker: Checker,
  name: ListRouteName,
  request: RouteRequest = {},
): Promise<void> {
  const { items } = await fetchPage(checker, name, request);
  const secondItem = requirePrecondition(items[1], 'two items');
  const query = { ...request.query, limit: '1' };
  const firstPage = await fetchPage(checker, name, { ...request, query });
  assertValue('the item count with limit=1', firstPage.items.length, 1);
  assert(firstPage.nextCursor, 'nextCursor is absent although more items exist');
  const secondPage = await fetchPage(checker, name, {
    ...request,
    query: { ...query, cursor: firstPage.nextCursor },
  });
  assertValue('the first id of the second page', secondPage.items[0]?.id, secondItem.id);
}

/** Returns all items, or undefined if the list could not be read. */
export async function checkList<Name extends ListRouteName>(
  checker: Checker,
  name: Name,
  { request, label, getSortKey }: ListOptions<ListItem<Name>> = {},
): Promise<ListItem<Name>[] | undefined> {
  const suffix = label ? ` (${label})` : '';
  const items = await checker.checkRule(name, `matches the schema${suffix}`, () =>
    fetchAllItems(checker, name, request),
  );
  if (!items) return undefined;

  await checker.checkRule(name, `pages by limit and cursor${suffix}`, () =>
    verifyPaging(checker, name, request),
  );
  if (getSortKey) {
    await checker.checkRule(name, `is sorted${suffix}`, () => {
      requirePrecondition(items[1], 'two items');
      const sortKeys = items.map(getSortKey);
      const unsortedIndex = sortKeys.findIndex((key, index) => key < (sortKeys[index - 1] ?? key));
      assert(unsortedIndex === -1, `the item at index ${unsortedIndex} belongs before its predecessor`);
    });
  }
  return items;
}

export async function checkItem(
  checker: Checker,
  name: RouteReturning<Identified>,
  items: Identified[] | undefined,
): Promise<void> {
  await checker.checkRule(name, 'returns a listed item', async () => {
    const { id } = requirePrecondition(items?.[0], 'a listed item');
    const item = await checker.callRoute(name, { id });
    assertValue('id', item.id, id);
  });
}
