import { randomUUID } from 'node:crypto';
import { assertValue, type Checker, type RouteRequest } from '../checker';
import type { RouteName, RouteResponse } from '../routes';

interface CreatedItem {
  id: string;
  clientRef?: string | null;
  referenceNo?: string | null;
}

interface Creation<Name extends RouteName, Item> {
  createRequest: () => RouteRequest;
  selectItem: (response: RouteResponse<Name>) => Item;
  /** Finds records by their content, because a duplicate has another id. */
  fetchMatchingItems: () => Promise<CreatedItem[]>;
}

/** Sends one request twice with the same Idempotency-Key, and returns the created item. */
export async function checkIdempotentCreation<Name extends RouteName, Item extends CreatedItem>(
  checker: Checker,
  name: Name,
  { createRequest, selectItem, fetchMatchingItems }: Creation<Name, Item>,
): Promise<Item | undefined> {
  const idempotencyKey = randomUUID();
  const firstCall = await checker.checkRule(name, 'creates an item that matches the schema', async () => {
    const request = { ...createRequest(), idempotencyKey };
    return { request, item: selectItem(await checker.callRoute(name, request)) };
  });
  if (!firstCall) return undefined;

  const { request, item } = firstCall;
  await checker.checkRule(name, 'echoes Idempotency-Key as clientRef, also in the list', async () => {
    assertValue('clientRef', item.clientRef, idempotencyKey);
    assertValue('the listed clientRef', (await fetchMatchingItems())[0]?.clientRef, idempotencyKey);
  });
  await checker.checkRule(name, 'answers a repeated Idempotency-Key with the first result', async () => {
    const repeatedItem = selectItem(await checker.callRoute(name, request));
    assertValue('id', repeatedItem.id, item.id);
    assertValue('referenceNo', repeatedItem.referenceNo, item.referenceNo);
  });
  await checker.checkRule(name, 'creates nothing for a repeated Idempotency-Key', async () => {
    assertValue('the record count', (await fetchMatchingItems()).length, 1);
  });
  return item;
}
