import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { Revealed } from '@/components/ui/revealed';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useDuties } from '@/hooks/use-duties';
import type { Duty } from '@/rules/duties';

interface DutyNoticeProps {
  duty: Duty;
  title?: string;
  actions?: Action[];
}

export function DutyNotice({ duty, title, actions }: DutyNoticeProps): ReactNode {
  const { t, formatDate, formatTime, getDate, isolateName } = useFormatter();
  const date = duty.startsAt ? getDate(duty.startsAt) : duty.date;
  const text = t(`duties.kinds.${duty.kind}`, {
    count: duty.count,
    title: isolateName(duty.title ?? ''),
    date: date && formatDate(date, 'weekdayDate'),
    time: duty.startsAt && formatTime(duty.startsAt),
  });
  const tone = duty.kind === 'sendFailed' || duty.kind === 'uploadOverdue' ? 'danger' : 'warning';
  return (
    <Notice
      tone={tone}
      title={title}
      text={text}
      actions={actions}
      onPress={() => router.navigate(duty.route)}
    />
  );
}

export const DoNextNotice = memo(function DoNextNotice({ now }: { now: number }): ReactNode {
  const { t } = useTranslation();
  const [mostUrgent, ...others] = useDuties(now);
  if (!mostUrgent) return null;
  const showOthers = {
    label: t('duties.more', { count: others.length }),
    onPress: () => router.navigate(ROUTES.duties),
  };
  const notice = (
    <DutyNotice
      duty={mostUrgent}
      title={t('duties.prefix')}
      actions={others.length > 0 ? [showOthers] : []}
    />
  );
  // The Overview may have been left scrolled down.
  return mostUrgent.kind === 'sendFailed' ? <Revealed>{notice}</Revealed> : notice;
});
