import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '@/components/appointments/appointment-row';
import { ShortcutsButton } from '@/components/shell/shortcuts-button';
import { DataList } from '@/components/ui/data-list';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useAppointments } from '@/hooks/use-appointments';
import { useNow } from '@/hooks/use-now';
import { listPast, listUpcoming } from '@/rules/appointments';
import type { Appointment } from '@/types/appointment.type';

const PERIODS = ['upcoming', 'past'] as const;

export default function AppointmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { now } = useNow();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const isPast = period === 'past';
  const appointments = useAppointments();
  const data = useMemo(
    () => appointments.data && (isPast ? listPast : listUpcoming)(appointments.data, now),
    [appointments.data, isPast, now],
  );
  const renderRow = useCallback(
    (appointment: Appointment) => <AppointmentRow appointment={appointment} layout="card" isPast={isPast} />,
    [isPast],
  );
  const tabs = PERIODS.map((value) => ({ value, label: t(`appointments.periods.${value}.label`) }));
  return (
    <Screen
      isTab
      title={t('tabs.appointments')}
      tabs={<UnderlineTabs tabs={tabs} selected={period} onSelect={(value) => setPeriod(value)} />}
    >
      <DataList
        list={{ ...appointments, data }}
        renderRow={renderRow}
        selectedTab={period}
        empty={{
          icon: 'calendar',
          tone: 'neutral',
          title: t(`appointments.periods.${period}.emptyTitle`),
          text: t(`appointments.periods.${period}.emptyText`),
        }}
      />
      <ShortcutsButton />
    </Screen>
  );
}
