import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FilesField } from '@/components/files/files-field';
import { FormContent } from '@/components/forms/form-content';
import { ChoiceField } from '@/components/ui/choice-field';
import { Notice } from '@/components/ui/notice';
import { ROUTES } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-display';
import { useDraftFiles } from '@/hooks/use-draft-files';
import { useGoBack } from '@/hooks/use-go-back';
import { useSendForm } from '@/hooks/use-send-form';
import { useMatters } from '@/hooks/use-upload-requests';
import { getMatterValue } from '@/rules/entry-forms';
import { getMatterTitle } from '@/rules/entry-texts';
import { createUploadFormSchema } from '@/validation/upload.schema';

export type UploadParams = NonNullable<Parameters<typeof ROUTES.upload>[0]>;

const MATTER_GLYPHS = {
  request: { icon: 'upload', tone: 'warning' },
  application: { icon: 'layers', tone: 'teal' },
  general: { icon: 'folder', tone: 'neutral' },
} as const;

function getInitialMatter({ requestId, applicationId }: UploadParams): string {
  if (requestId) return getMatterValue({ matterType: 'request', matterId: requestId });
  return applicationId ? getMatterValue({ matterType: 'application', matterId: applicationId }) : '';
}

export function UploadForm({ source, ...params }: UploadParams): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const goBack = useGoBack();
  const { matters, isRequestMissing } = useMatters(params.requestId);
  const initialMatter = getInitialMatter(params);
  const { form, draft } = useSendForm({
    draftKey: `upload.${initialMatter}`,
    formRoute: ROUTES.upload(params),
    entryId: params.entryId,
    schema: createUploadFormSchema(new Map(matters.map((matter) => [getMatterValue(matter), matter]))),
    initialValues: { matter: initialMatter },
    isFileRequired: () => true,
    createPayload: ({ matter }) => matter,
    onQueued: (queuedId) => (params.entryId ? goBack() : router.replace(ROUTES.receipt(queuedId))),
  });

  const { pickFiles } = useDraftFiles(draft);
  const openCameraOnce = useEffectEvent(() => {
    router.setParams({ source: undefined });
    pickFiles('camera');
  });
  useEffect(() => {
    if (source === 'camera') openCameraOnce();
  }, [source]);

  return (
    <FormContent draft={draft} submitLabel={t('actions.submit')}>
      {isRequestMissing && <Notice tone="warning" text={t('upload.requestMissing')} />}
      <ChoiceField
        control={form.control}
        name="matter"
        label={t('upload.matter')}
        choices={matters.map((matter) => ({
          value: getMatterValue(matter),
          label: getMatterTitle(formatter, matter),
          hint: t(`upload.matterHints.${matter.matterType}`),
          glyph: MATTER_GLYPHS[matter.matterType],
        }))}
      />
      <FilesField draft={draft} label={t('files.title')} />
    </FormContent>
  );
}
