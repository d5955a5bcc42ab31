import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SameDayAppointments } from '@/components/changes/same-day-appointments';
import { TemplatedMessageForm } from '@/components/forms/templated-message-form';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ROUTES } from '@/constants/routes';
import { useNow } from '@/hooks/use-now';
import { useOwedSickNote } from '@/hooks/use-owed-sick-note';
import { useAgency } from '@/hooks/use-runtime';
import { createSicknessMessage } from '@/rules/message-templates';
import { dateSchema } from '@/types/common.type';

export default function NoNoteYetScreen(): ReactNode {
  const { t } = useTranslation();
  const { templateTopics } = useAgency();
  const { today } = useNow();
  const sickSince = dateSchema.catch(today).parse(useLocalSearchParams().sickSince);
  const { startReminders } = useOwedSickNote(sickSince);
  return (
    <Screen title={t('sickness.title')}>
      <TemplatedMessageForm
        draftKey="sickness"
        formRoute={ROUTES.noNoteYet(sickSince)}
        destination={{ mailbox: 'benefits', topic: templateTopics.sickness }}
        choices={['ill']}
        initialChoice="ill"
        createMessage={(formatter, _, note) => createSicknessMessage(formatter, sickSince, note)}
        onQueued={startReminders}
      >
        <Notice tone="info" text={t('sickness.explanation')} />
        <SameDayAppointments type="sickNote" effectiveDate={sickSince} />
      </TemplatedMessageForm>
    </Screen>
  );
}
