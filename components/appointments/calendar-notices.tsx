import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useCalendarSync, type CalendarSync } from '@/hooks/use-calendar';
import { useFormatter } from '@/hooks/use-display';
import { useLinks } from '@/hooks/use-links';
import type { Appointment } from '@/types/appointment.type';

/** The offer to update or remove an outdated calendar event, and the reason if that failed. */
export function CalendarNotices({
  appointment,
  sync,
}: {
  appointment: Appointment;
  sync: CalendarSync;
}): ReactNode {
  const { t, formatDateTime } = useFormatter();
  const { openSettings } = useLinks();
  const { change, problem, syncEvent } = sync;
  return (
    <>
      {change && (
        <Notice
          tone="warning"
          icon="calendar"
          text={t(`calendar.offers.${change}.text`, {
            time: formatDateTime(appointment.startsAt, 'weekdayDate'),
          })}
          actions={[{ label: t(`calendar.offers.${change}.action`), onPress: syncEvent }]}
        />
      )}
      {problem && (
        <Notice
          tone="danger"
          text={t(`calendar.problems.${problem}`)}
          actions={problem === 'denied' ? [{ label: t('actions.openSettings'), onPress: openSettings }] : []}
        />
      )}
    </>
  );
}

export function CalendarOffer({ appointment }: { appointment: Appointment }): ReactNode {
  return <CalendarNotices appointment={appointment} sync={useCalendarSync(appointment)} />;
}
