import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '@/constants/durations';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useNow } from '@/hooks/use-now';
import type { Remote } from '@/hooks/use-remote';
import { ApiError, isRefusal } from '@/types/api-error.type';
import { Notice } from './notice';
import { Placeholder } from './placeholder';
import { Screen } from './screen';
import { ScrollContent } from './scroll-content';
import { StateCard } from './state-card';

interface RemoteProps {
  remote: Remote<unknown>;
}

function isUnreachable(error: Error | null): boolean {
  return error instanceof ApiError && error.kind === 'unreachable';
}

export function NotAvailableCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateCard
      icon="slash"
      tone="neutral"
      title={t('errors.notAvailableTitle')}
      text={t('errors.notAvailableText')}
      actions={[{ label: t('actions.toOverview'), onPress: () => router.dismissTo(ROUTES.overview) }]}
    />
  );
}

/** What stands in for data that the phone does not have: a placeholder or an error. */
export function MissingData({ remote, hasHeadings }: RemoteProps & { hasHeadings?: boolean }): ReactNode {
  const { t } = useTranslation();
  if (!remote.error) return <Placeholder hasHeadings={hasHeadings} />;
  if (isRefusal(remote.error, 403, 404)) return <NotAvailableCard />;
  return (
    <StateCard
      icon={isUnreachable(remote.error) ? 'wifi-off' : 'alert-triangle'}
      tone="danger"
      title={t('errors.loadTitle')}
      text={t(isUnreachable(remote.error) ? 'errors.loadUnreachable' : 'errors.unavailable')}
      actions={[{ label: t('actions.tryAgain'), onPress: remote.refreshData }]}
    />
  );
}

/** Says that the data on screen is not current, and since when. */
export function StaleNotice({ remote: { error, updatedAt, refreshData } }: RemoteProps): ReactNode {
  const { t, formatRelativeDateTime } = useFormatter();
  const { now, today } = useNow();
  const isOverADayOld = updatedAt > 0 && now - updatedAt > DAY_MS;
  const cause = isUnreachable(error) ? t('stale.offline') : t('stale.serviceProblem');
  const age =
    updatedAt > 0
      ? t('stale.lastUpdatedSentence', { time: formatRelativeDateTime(updatedAt, today) })
      : t('stale.incomplete');
  return (
    <Notice
      tone={isOverADayOld ? 'warning' : 'neutral'}
      icon={isUnreachable(error) ? 'wifi-off' : 'clock'}
      title={error ? cause : undefined}
      text={isOverADayOld ? `${t('stale.overADayOld')} ${age}` : age}
      actions={[{ label: t('actions.tryAgain'), onPress: refreshData }]}
    />
  );
}

interface RemoteScreenProps<Data> {
  title: string;
  remote: Remote<Data>;
  children(data: Data): ReactNode;
}

export function RemoteScreen<Data>({ title, remote, children }: RemoteScreenProps<Data>): ReactNode {
  return (
    <Screen title={title}>
      {remote.data === undefined ? (
        <ScrollContent>
          <MissingData remote={remote} />
        </ScrollContent>
      ) : (
        children(remote.data)
      )}
    </Screen>
  );
}

/** A scrolling screen about one item. */
export function DetailScreen<Data>({ title, remote, children }: RemoteScreenProps<Data>): ReactNode {
  return (
    <RemoteScreen title={title} remote={remote}>
      {(data) => (
        <ScrollContent onRefresh={remote.refreshData} isFocusable>
          {remote.error && <StaleNotice remote={remote} />}
          {children(data)}
        </ScrollContent>
      )}
    </RemoteScreen>
  );
}
