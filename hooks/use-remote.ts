import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { overviewResource, type PagedResource, type Resource, type ResourceKey } from '@/queries/resources';
import { flattenPages } from '@/queries/server-cache';
import { isRefusal } from '@/types/api-error.type';
import { LIST_NAMES, type Overview } from '@/types/overview.type';
import { useClient } from './use-runtime';

/** Server data as far as the phone knows it. `data` stays available when `error` is set. */
export interface Remote<Data> {
  data: Data | undefined;
  error: Error | null;
  updatedAt: number;
  refreshData(): Promise<void>;
}

export interface RemoteList<Item> extends Remote<Item[]> {
  hasMore?: boolean;
  loadMore?(): void;
}

/** 'cacheOnly' observes what the synchronizer fetched and never sends a request itself. */
export type FetchPolicy = 'fetch' | 'cacheOnly';

function useRefresh(queryKey: ResourceKey): () => Promise<void> {
  const { synchronizer, cache } = useClient();
  const [subject, scope] = queryKey;
  return async () => {
    const { queryClient } = cache;
    // A list that was never loaded must not depend on the overview, which may be failing too.
    if (scope === 'item' || !queryClient.getQueryData(queryKey))
      await queryClient.refetchQueries({ queryKey });
    if (scope === 'list') await synchronizer.refreshData(LIST_NAMES.filter((name) => name === subject));
  };
}

export function useRemote<Data>(resource: Resource<Data>, policy: FetchPolicy = 'fetch'): Remote<Data> {
  const { cache } = useClient();
  const query = useQuery({ ...cache.getOptions(resource), enabled: policy === 'fetch' }, cache.queryClient);
  const refreshData = useRefresh(resource.queryKey);
  return { data: query.data, error: query.error, updatedAt: query.dataUpdatedAt, refreshData };
}

export function useRemoteList<Item extends { id: string }>(
  resource: PagedResource<Item>,
  policy: FetchPolicy = 'fetch',
): RemoteList<Item> {
  const { cache } = useClient();
  const query = useInfiniteQuery(
    { ...cache.getPagedOptions(resource), enabled: policy === 'fetch' },
    cache.queryClient,
  );
  return {
    data: useMemo(() => query.data && flattenPages(query.data), [query.data]),
    error: query.error,
    updatedAt: query.dataUpdatedAt,
    refreshData: useRefresh(resource.queryKey),
    hasMore: query.hasNextPage,
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}

/** Only the synchronizer fetches the overview. */
export function useOverview(): Remote<Overview> {
  return useRemote(overviewResource, 'cacheOnly');
}

export function useRefreshOnFocus(): void {
  const { synchronizer } = useClient();
  useFocusEffect(useCallback(() => synchronizer.refreshIfStale(), [synchronizer]));
}

type Copy<Data> = Pick<Remote<Data>, 'data' | 'updatedAt'>;

export function findCopy<Source, Item extends { id: string }>(
  id: string,
  { data, updatedAt }: Copy<Source>,
  listItems: (source: Source) => Item[],
): Copy<Item> {
  return { data: data ? listItems(data).find((item) => item.id === id) : undefined, updatedAt };
}

/** Fills `item` from the newest copy in any cached response, so that its screen needs no request to open. */
export function pickNewest<Data>(item: Remote<Data>, copies: Copy<Data>[]): Remote<Data> {
  if (isRefusal(item.error, 403, 404)) return { ...item, data: undefined };
  // A timestamp in the future was taken before the clock was set back, so it is the oldest.
  const getRank = ({ updatedAt }: Copy<Data>): number => (updatedAt > Date.now() ? 0 : updatedAt);
  const [newest] = [item, ...copies]
    .filter(({ data }) => data !== undefined)
    .sort((first, second) => getRank(second) - getRank(first));
  return { ...item, data: newest?.data, updatedAt: newest?.updatedAt ?? 0 };
}

/** An item that may also be cached in `list` or among the overview's first items. */
export function useRemoteItem<Item extends { id: string }>(
  id: string,
  item: Remote<Item>,
  list: Remote<Item[]>,
  listOverviewItems: (overview: Overview) => Item[],
): Remote<Item> {
  return pickNewest(item, [
    findCopy(id, list, (items) => items),
    findCopy(id, useOverview(), listOverviewItems),
  ]);
}
