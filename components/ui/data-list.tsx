import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverview, useRefreshOnFocus, type RemoteList } from '@/hooks/use-remote';
import { ActionButton } from './action-button';
import { MissingData, StaleNotice } from './remote-state';
import { ContentColumn, useScrollSlots } from './screen';
import { useRefreshControl } from './scroll-content';
import { StateCard, type StateCardProps } from './state-card';

// The default would keep the old first row in place and hide a new one above the viewport.
const SHOW_NEW_ROWS = { disabled: true };

/** About three rows beyond each edge, on every platform. */
const DRAW_DISTANCE = 250;

interface DataListProps<Item> {
  list: RemoteList<Item>;
  /** Rows render again whenever this function's identity changes. */
  renderRow(item: Item): ReactNode;
  /** Null when `header` already shows something. */
  empty: StateCardProps | null;
  /** A filtered list is always near its end, so it loads further pages only on request. */
  isFiltered?: boolean;
  /** The list scrolls to its top when this changes. */
  selectedTab?: string;
  header?: ReactNode;
  footer?: ReactNode;
}

function getItemId({ id }: { id: string }): string {
  return id;
}

/** A virtualized list with its loading, empty, error and offline states. */
export function DataList<Item extends { id: string }>({
  list,
  renderRow,
  empty,
  isFiltered,
  selectedTab,
  header,
  footer,
}: DataListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { tabs, paddingBottom } = useScrollSlots();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [selectedTab]);
  useRefreshOnFocus();
  // A list is fetched only when the overview reports a change, so it is as current as the overview.
  const overview = useOverview();
  const remote =
    list.error || !list.data
      ? list
      : { ...list, error: overview.error, updatedAt: Math.max(list.updatedAt, overview.updatedAt) };
  const renderItem = useCallback(
    ({ item }: { item: Item }) => <ContentColumn>{renderRow(item)}</ContentColumn>,
    [renderRow],
  );
  const staleNotice = remote.data && remote.error && <StaleNotice remote={remote} />;

  return (
    <FlashList
      ref={listRef}
      data={list.data}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getItemId}
      onEndReached={list.hasMore && !list.error && !isFiltered ? list.loadMore : undefined}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(list.refreshData)}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          {tabs}
          {(header || staleNotice) && (
            <ContentColumn>
              {staleNotice}
              {header}
            </ContentColumn>
          )}
        </>
      }
      ListEmptyComponent={
        <ContentColumn>
          {list.data ? empty && <StateCard {...empty} /> : <MissingData remote={remote} />}
        </ContentColumn>
      }
      ListFooterComponent={
        <ContentColumn>
          {list.hasMore && list.loadMore && (
            <ActionButton variant="secondary" label={t('actions.showOlder')} onPress={list.loadMore} />
          )}
          {footer}
        </ContentColumn>
      }
    />
  );
}
