import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FilesField } from '@/components/files/files-field';
import { FormContent } from '@/components/forms/form-content';
import { InlineChoiceField } from '@/components/ui/choice-field';
import { DateField } from '@/components/ui/date-field';
import type { Glyph } from '@/components/ui/glyph-tile';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { ROUTES } from '@/constants/routes';
import { useGoBack } from '@/hooks/use-go-back';
import { useNow } from '@/hooks/use-now';
import { useOwedSickNote } from '@/hooks/use-owed-sick-note';
import { useSendForm } from '@/hooks/use-send-form';
import { CHANGE_TYPES, type ChangeType } from '@/types/change-report.type';
import { changeReportFormSchema } from '@/validation/change-report.schema';
import { SameDayAppointments } from './same-day-appointments';

export type ReportParams = NonNullable<Parameters<typeof ROUTES.reportChange>[0]>;

const TYPE_GLYPHS: Record<ChangeType, Glyph> = {
  sickNote: { icon: 'thermometer', tone: 'accent' },
  jobStart: { icon: 'briefcase', tone: 'success' },
  addressChange: { icon: 'home', tone: 'info' },
  absence: { icon: 'sun', tone: 'warning' },
  other: { icon: 'edit-3', tone: 'violet' },
};

function MissingNoteOffer({ sickSince }: { sickSince: string }): ReactNode {
  const { t } = useTranslation();
  const { isOwed, stopReminders } = useOwedSickNote(sickSince);
  const action = isOwed
    ? { label: t('sickness.stopReminders'), onPress: stopReminders }
    : { label: t('sickness.title'), onPress: () => router.navigate(ROUTES.noNoteYet(sickSince)) };
  return <Notice tone="info" text={t(isOwed ? 'sickness.owed' : 'sickness.offer')} actions={[action]} />;
}

export function ReportForm({ entryId, sickSince }: ReportParams): ReactNode {
  const { t } = useTranslation();
  const { today } = useNow();
  const goBack = useGoBack();
  const { form, draft } = useSendForm({
    draftKey: sickSince ? `report.${sickSince}` : 'report',
    formRoute: ROUTES.reportChange({ entryId, sickSince }),
    entryId,
    schema: changeReportFormSchema,
    initialValues: { type: sickSince ? 'sickNote' : '', effectiveDate: sickSince ?? '', note: '' },
    isFileRequired: ({ type }) => type === 'sickNote',
    createPayload: (values) => ({ kind: 'changeReport', ...values }),
    onQueued: (queuedId) => (entryId ? goBack() : router.replace(ROUTES.receipt(queuedId))),
  });
  const { control, setValue } = form;
  const [chosenType, effectiveDate] = useWatch({ control, name: ['type', 'effectiveDate'] });
  const type = CHANGE_TYPES.find((name) => name === chosenType);

  // Only an illness usually starts on the day of its report. A preset date elsewhere would be a wrong guess.
  function presetDate(newType: string): void {
    if (newType === 'sickNote' && !effectiveDate) setValue('effectiveDate', today, { shouldValidate: true });
  }

  return (
    <FormContent draft={draft} submitLabel={t('actions.submit')}>
      <InlineChoiceField
        isCollapsible
        control={control}
        name="type"
        label={t('change.question')}
        onChanged={presetDate}
        choices={CHANGE_TYPES.map((value) => ({
          value,
          label: t(`change.types.${value}`),
          hint: t(`change.typeHints.${value}`),
          glyph: TYPE_GLYPHS[value],
        }))}
      />
      {type && (
        <>
          <DateField
            control={control}
            name="effectiveDate"
            label={t('change.effectiveDate')}
            hint={t(`change.dateHints.${type}`)}
            today={today}
          />
          <SameDayAppointments type={type} effectiveDate={effectiveDate} />
          <TextField
            multiline
            control={control}
            name="note"
            label={t('change.note')}
            hint={t(`change.noteHints.${type}`)}
            limit={MAX_NOTE_LENGTH}
          />
          <FilesField
            draft={draft}
            label={t(type === 'sickNote' ? 'change.sickNoteFiles' : 'files.optionalTitle')}
          />
          {type === 'sickNote' && <MissingNoteOffer sickSince={effectiveDate || today} />}
        </>
      )}
    </FormContent>
  );
}
