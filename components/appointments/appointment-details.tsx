import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/action-button';
import { FactRow } from '@/components/ui/fact-row';
import { HeadCard } from '@/components/ui/head-card';
import { Divider, Panel } from '@/components/ui/panel';
import { ROUTES } from '@/constants/routes';
import { useMarkAppointmentSeen } from '@/hooks/use-appointments';
import { useCalendarSync } from '@/hooks/use-calendar';
import { useFormatter } from '@/hooks/use-display';
import { useExport } from '@/hooks/use-export';
import { useLinks } from '@/hooks/use-links';
import { useNow } from '@/hooks/use-now';
import { getAbsenceTiming, getJoinUrl, getVisitAddress, hasEnded } from '@/rules/appointments';
import { countDaysBetween } from '@/rules/time';
import type { Appointment } from '@/types/appointment.type';
import { createStatePill } from './appointment-row';
import { CalendarNotices } from './calendar-notices';

const KIND_ICONS = { inPerson: 'users', phone: 'phone', video: 'video', unknown: 'calendar' } as const;

interface AppointmentProps {
  appointment: Appointment;
}

export function AppointmentHead({ appointment }: AppointmentProps): ReactNode {
  const { t, getDate, formatDate, formatTime, formatLocalTime, isolateNumber, joinFacts } = useFormatter();
  const { startsAt, endsAt, kind } = appointment;
  useMarkAppointmentSeen(appointment);
  const date = getDate(startsAt);
  const dayCount = countDaysBetween(useNow().today, date);
  const distance =
    dayCount > 1 ? t('time.inDays', { count: dayCount }) : [t('time.today'), t('time.tomorrow')][dayCount];
  const localTime = formatLocalTime(startsAt);
  const times = [
    isolateNumber(`${formatTime(startsAt)} – ${formatTime(endsAt)}`),
    localTime && t('time.whereYouAre', { time: localTime }),
    distance,
  ];
  return (
    <HeadCard
      icon="calendar"
      tone="accent"
      title={formatDate(date, 'weekdayDate')}
      subtitle={joinFacts(times)}
      statuses={[
        { label: t(`appointments.kinds.${kind}`), tone: 'info', icon: KIND_ICONS[kind] },
        createStatePill(t, appointment),
      ]}
    />
  );
}

export function AppointmentFacts({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation();
  const { copyText } = useExport();
  const address = getVisitAddress(appointment);
  return (
    <Panel>
      <FactRow icon="user" label={t('appointments.with')} value={appointment.contactRole} />
      {address !== null && (
        <>
          <Divider />
          <FactRow
            icon="map-pin"
            label={t('appointments.where')}
            value={address}
            action={{ icon: 'copy', label: t('appointments.copyAddress'), onPress: () => copyText(address) }}
          />
        </>
      )}
      {appointment.notes !== '' && (
        <>
          <Divider />
          <FactRow icon="clipboard" label={t('appointments.whatToBring')} value={appointment.notes} />
        </>
      )}
    </Panel>
  );
}

export function AppointmentActions({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation();
  const { openUrl, openDirections } = useLinks();
  const { now } = useNow();
  const calendarSync = useCalendarSync(appointment);
  const isCancelled = appointment.state === 'cancelled';
  const isActive = !isCancelled && !hasEnded(appointment, now);
  const address = isActive ? getVisitAddress(appointment) : null;
  const joinUrl = isActive ? getJoinUrl(appointment) : null;
  return (
    <>
      <CalendarNotices appointment={appointment} sync={calendarSync} />
      {joinUrl !== null && (
        <ActionButton icon="video" label={t('appointments.join')} onPress={() => openUrl(joinUrl)} />
      )}
      {isActive && !calendarSync.change && (
        <ActionButton
          variant={joinUrl || calendarSync.isLinked ? 'secondary' : 'primary'}
          icon={calendarSync.isLinked ? 'check' : 'calendar'}
          label={t(calendarSync.isLinked ? 'calendar.addAgain' : 'calendar.add')}
          onPress={calendarSync.syncEvent}
        />
      )}
      {address !== null && (
        <ActionButton
          variant="secondary"
          icon="navigation"
          label={t('appointments.directions')}
          onPress={() => openDirections(address)}
        />
      )}
      {!isCancelled && (
        <ActionButton
          variant="quiet"
          label={t(`absence.${getAbsenceTiming(appointment, now)}.title`)}
          onPress={() => router.navigate(ROUTES.cannotAttend(appointment.id))}
        />
      )}
    </>
  );
}
