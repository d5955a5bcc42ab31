import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { ItemRow, type RowLayout } from '@/components/ui/item-row';
import type { Status } from '@/components/ui/status-pill';
import { RADIUS, SPACE } from '@/constants/layout';
import { ROUTES } from '@/constants/routes';
import { useDisplay } from '@/hooks/use-display';
import { useLinks } from '@/hooks/use-links';
import { getVisitAddress } from '@/rules/appointments';
import type { Appointment } from '@/types/appointment.type';

/** Scheduled and done appointments need no pill. */
export function createStatePill(t: TFunction, { state }: Appointment): Status | undefined {
  if (state === 'cancelled') return { label: t('appointments.cancelled'), tone: 'danger', icon: 'x-circle' };
  return state === 'unknown' ? { label: t('common.unknownStatus'), tone: 'neutral' } : undefined;
}

function DayTile({ date, isMuted }: { date: string; isMuted: boolean }): ReactNode {
  const { palette, formatter } = useDisplay();
  const { foreground, background } = palette.tones[isMuted ? 'neutral' : 'accent'];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <AppText variant="cardTitle" color={foreground}>
        {formatter.formatDate(date, 'day')}
      </AppText>
      <AppText variant="tab" color={foreground}>
        {formatter.formatDate(date, 'month')}
      </AppText>
    </View>
  );
}

interface AppointmentRowProps {
  appointment: Appointment;
  layout: RowLayout;
  isPast?: boolean;
}

export const AppointmentRow = memo(function AppointmentRow({
  appointment,
  layout,
  isPast,
}: AppointmentRowProps): ReactNode {
  const { isNarrow, formatter } = useDisplay();
  const { t, getDate, formatDateTime, formatLocalTime, joinFacts } = formatter;
  const { openDirections } = useLinks();
  const { id, startsAt, kind, contactRole, state } = appointment;
  const isInactive = Boolean(isPast) || state === 'cancelled';
  const address = isInactive ? null : getVisitAddress(appointment);
  const localTime = formatLocalTime(startsAt);
  const fullTitle = formatDateTime(startsAt, 'weekdayDate');
  return (
    <ItemRow
      layout={layout}
      tile={<DayTile date={getDate(startsAt)} isMuted={isInactive} />}
      // A narrow row has no tile to show the date.
      title={isNarrow ? fullTitle : formatDateTime(startsAt, 'weekday')}
      spokenTitle={fullTitle}
      subtitle={joinFacts([
        localTime && t('time.whereYouAre', { time: localTime }),
        t(`appointments.kinds.${kind}`),
        contactRole,
      ])}
      status={createStatePill(t, appointment)}
      action={
        address
          ? {
              icon: 'navigation',
              label: t('appointments.directions'),
              onPress: () => openDirections(address),
            }
          : undefined
      }
      onPress={() => router.navigate(ROUTES.appointment(id))}
    />
  );
});

const styles = StyleSheet.create({
  tile: {
    minWidth: 46,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.field,
  },
});
