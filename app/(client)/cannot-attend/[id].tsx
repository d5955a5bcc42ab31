import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TemplatedMessageForm } from '@/components/forms/templated-message-form';
import { Notice } from '@/components/ui/notice';
import { RemoteScreen } from '@/components/ui/remote-state';
import { ROUTES } from '@/constants/routes';
import { useAppointment } from '@/hooks/use-appointments';
import { useNow } from '@/hooks/use-now';
import { useAgency } from '@/hooks/use-runtime';
import { getAbsenceTiming } from '@/rules/appointments';
import { createAbsenceMessage } from '@/rules/message-templates';
import { ABSENCE_REASONS } from '@/validation/templated-message.schema';

export default function CannotAttendScreen(): ReactNode {
  const { t } = useTranslation();
  const { templateTopics } = useAgency();
  const { now } = useNow();
  const params = useLocalSearchParams<{ id: string; reason?: string }>();
  const remote = useAppointment(params.id);
  const timing = remote.data ? getAbsenceTiming(remote.data, now) : 'cannotAttend';
  return (
    <RemoteScreen title={t(`absence.${timing}.title`)} remote={remote}>
      {(appointment) => (
        <TemplatedMessageForm
          draftKey={`absence.${appointment.id}`}
          formRoute={ROUTES.cannotAttend(appointment.id)}
          destination={{ mailbox: 'placement', topic: templateTopics.appointment }}
          choices={ABSENCE_REASONS}
          initialChoice={params.reason}
          question={{
            label: t('absence.question'),
            getChoiceLabel: (reason) => t(`absence.reasons.${reason}`),
          }}
          createMessage={(formatter, reason, note) =>
            createAbsenceMessage(formatter, appointment, { timing, reason, note })
          }
        >
          <Notice tone="warning" text={t(`absence.${timing}.notice`)} />
        </TemplatedMessageForm>
      )}
    </RemoteScreen>
  );
}
