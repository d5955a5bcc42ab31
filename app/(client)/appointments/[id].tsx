import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppointmentActions,
  AppointmentFacts,
  AppointmentHead,
} from '@/components/appointments/appointment-details';
import { DetailScreen } from '@/components/ui/remote-state';
import { useAppointment } from '@/hooks/use-appointments';

export default function AppointmentScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DetailScreen title={t('appointments.detailTitle')} remote={useAppointment(id)}>
      {(appointment) => (
        <>
          <AppointmentHead appointment={appointment} />
          <AppointmentFacts appointment={appointment} />
          <AppointmentActions appointment={appointment} />
        </>
      )}
    </DetailScreen>
  );
}
