import {
  QueryCache,
  QueryClient,
  type InfiniteData,
  type InfiniteQueryObserverOptions,
  type QueryKey,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { z } from 'zod/v3';
import { MAX_CACHED_PAGE_COUNT } from '@/constants/limits';
import type { RecordStorage } from '@/ports/storage.port';
import type { Clock } from '@/ports/system.port';
import type { HttpClient } from '@/services/lib/http-client';
import { createQueryRecords } from '@/store/query-records';
import { isRefusal } from '@/types/api-error.type';
import type { Page } from '@/types/common.type';
import type { Echo, PagedResource, Resource, ResourceKey } from './resources';

/** With 0, data stored before the clock was set back would count as fresh. */
const ALWAYS_STALE = -Infinity;

export type AnyResource = Resource<unknown> | PagedResource<{ id: string }>;
export type PagedData<Item> = InfiniteData<Page<Item>, string | null>;
type Options<Data> = QueryObserverOptions<Data>;
type PagedOptions<Item> = InfiniteQueryObserverOptions<
  Page<Item>,
  Error,
  PagedData<Item>,
  QueryKey,
  string | null
>;

/** Holds only what the server said. Each query has its own stored record, which is read on first use. */
export interface ServerCache {
  queryClient: QueryClient;
  getOptions<Data>(resource: Resource<Data>): Options<Data>;
  getPagedOptions<Item>(resource: PagedResource<Item>): PagedOptions<Item>;
  readData<Data>(resource: Resource<Data>): Data | undefined;
  readItems<Item extends { id: string }>(resource: PagedResource<Item>): Item[] | undefined;
  hasData(resource: AnyResource): boolean;
  /**
   * Resolves only once a new response is cached. It cancels a request in flight first, so that an older
   * response cannot land after a newer one.
   */
  fetchFresh(resource: AnyResource): Promise<void>;
  removeData(queryKey: ResourceKey): void;
}

interface ServerCacheDependencies {
  storage: RecordStorage;
  http: HttpClient;
  clock: Clock;
  onEcho(echo: Echo): void;
}

/** An item can move to a later page between two page requests, so items are deduplicated by id. */
export function flattenPages<Item extends { id: string }>({ pages }: PagedData<Item>): Item[] {
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return [...itemsById.values()];
}

function getQueryId(queryKey: QueryKey): string {
  return queryKey.join('/');
}

function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function truncatePages({ pages, pageParams }: PagedData<unknown>): PagedData<unknown> {
  return {
    pages: pages.slice(0, MAX_CACHED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
  };
}

export function createServerCache({ storage, http, clock, onEcho }: ServerCacheDependencies): ServerCache {
  const records = createQueryRecords(storage, (queryId) => queryId.split('/')[1] === 'item');
  const queryClient = new QueryClient({
    // The OS's network state is only a hint, and the synchronizer decides when to try again.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
    },
    queryCache: new QueryCache({
      onSuccess: (data, { queryKey, state }) =>
        records.writeData(
          getQueryId(queryKey),
          isPagedData(data) ? truncatePages(data) : data,
          state.dataUpdatedAt,
        ),
      onError(error, { queryKey }) {
        if (isRefusal(error, 403, 404)) records.removeData(getQueryId(queryKey));
      },
    }),
  });

  function readStoredPages<Item>({ queryKey, pageSchema }: PagedResource<Item>): PagedData<Item> | undefined {
    const schema = z.object({ pages: z.array(pageSchema), pageParams: z.array(z.string().nullable()) });
    return records.readData(getQueryId(queryKey), schema);
  }

  function getBaseOptions(queryKey: ResourceKey): {
    queryKey: QueryKey;
    staleTime: number;
    initialDataUpdatedAt(): number;
  } {
    return {
      queryKey,
      staleTime: queryKey[1] === 'list' ? Infinity : ALWAYS_STALE,
      initialDataUpdatedAt: () => records.readUpdatedAt(getQueryId(queryKey)),
    };
  }

  const cache: ServerCache = {
    queryClient,
    getOptions: (resource) => ({
      ...getBaseOptions(resource.queryKey),
      initialData: () => records.readData(getQueryId(resource.queryKey), resource.schema),
      async queryFn({ signal }) {
        const data = await resource.fetchData(http.bindSignal(signal), clock.now());
        resource.listEchoes?.(data).forEach(onEcho);
        return data;
      },
    }),
    getPagedOptions: (resource) => ({
      ...getBaseOptions(resource.queryKey),
      initialData: () => readStoredPages(resource),
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor || null,
      async queryFn({ signal, pageParam }) {
        const page = await resource.fetchPage(http.bindSignal(signal), pageParam ?? undefined);
        page.items.flatMap((item) => resource.getEcho?.(item) ?? []).forEach(onEcho);
        return page;
      },
    }),
    readData: ({ queryKey, schema }) =>
      queryClient.getQueryData(queryKey) ?? records.readData(getQueryId(queryKey), schema),
    readItems<Item extends { id: string }>(resource: PagedResource<Item>) {
      const data = queryClient.getQueryData<PagedData<Item>>(resource.queryKey) ?? readStoredPages(resource);
      return data && flattenPages(data);
    },
    hasData: (resource) =>
      ('fetchPage' in resource ? cache.readItems(resource) : cache.readData(resource)) !== undefined,
    async fetchFresh(resource) {
      const { queryKey } = resource;
      const getUpdateCount = (): number => queryClient.getQueryState(queryKey)?.dataUpdateCount ?? 0;
      await queryClient.cancelQueries({ queryKey, exact: true });
      const previousUpdateCount = getUpdateCount();
      // Otherwise a refresh would repeat one request for every page that the user has scrolled through.
      const loadedData = queryClient.getQueryData(queryKey);
      const pages = isPagedData(loadedData) ? truncatePages(loadedData).pages.length : undefined;
      await ('fetchPage' in resource
        ? queryClient.fetchInfiniteQuery({
            ...cache.getPagedOptions(resource),
            pages,
            staleTime: ALWAYS_STALE,
          })
        : queryClient.fetchQuery({ ...cache.getOptions(resource), staleTime: ALWAYS_STALE }));
      // A fetch that is cancelled, as when its screen unmounts, resolves with the previous data.
      if (getUpdateCount() === previousUpdateCount) throw new Error(`Fetching ${queryKey[0]} was cancelled.`);
    },
    removeData(queryKey) {
      queryClient.removeQueries({ queryKey, exact: true });
      records.removeData(getQueryId(queryKey));
    },
  };
  return cache;
}
