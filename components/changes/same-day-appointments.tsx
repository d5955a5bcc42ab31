import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { ROUTES } from '@/constants/routes';
import { useAppointments } from '@/hooks/use-appointments';
import { useFormatter } from '@/hooks/use-display';
import { useNow } from '@/hooks/use-now';
import { useAgency } from '@/hooks/use-runtime';
import { getAbsenceTiming, listScheduledOnDate } from '@/rules/appointments';

/** A sick note or an absence report does not excuse an appointment, so this offers the message that does. */
export function SameDayAppointments({
  type,
  effectiveDate,
}: {
  type: string;
  effectiveDate: string;
}): ReactNode {
  const { t, formatTime } = useFormatter();
  const { timeZone } = useAgency();
  const { now } = useNow();
  const appointments = useAppointments('cacheOnly').data;
  const affected = useMemo(
    () => listScheduledOnDate(appointments ?? [], effectiveDate, timeZone),
    [appointments, effectiveDate, timeZone],
  );
  if (type !== 'sickNote' && type !== 'absence') return null;

  return affected.map((appointment) => (
    <Notice
      key={appointment.id}
      tone="warning"
      icon="calendar"
      text={t('change.appointmentThatDay', { time: formatTime(appointment.startsAt) })}
      actions={[
        {
          label: t(`absence.${getAbsenceTiming(appointment, now)}.title`),
          onPress: () =>
            router.navigate(ROUTES.cannotAttend(appointment.id, type === 'sickNote' ? 'ill' : undefined)),
        },
      ]}
    />
  ));
}
