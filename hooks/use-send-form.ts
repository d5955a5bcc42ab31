import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';
import { getEditDraftKey } from '@/rules/draft-keys';
import type { Draft } from '@/store/drafts';
import type { Payload } from '@/types/outbox.type';
import type { ValidationKey } from '@/validation/text.schema';
import { useClient } from './use-runtime';

type FormValues = Record<string, string>;

interface SendFormOptions<Input extends FormValues, Output> {
  draftKey: string;
  formRoute: string;
  /** The outbox entry that this form edits. */
  entryId?: string;
  schema: z.ZodType<Output, z.ZodTypeDef, Input>;
  initialValues: Input;
  /** The form stays on screen after sending and accepts the next message. */
  isReusable?: boolean;
  isFileRequired?(values: Input): boolean;
  createPayload(values: Output): Payload;
  onQueued?(entryId: string): void;
}

/** What the files field and the form's frame need, whatever the form's values are. */
export interface DraftBinding {
  draftKey: string;
  formRoute: string;
  /** A new object for each failed submit, so that the error is focused each time. */
  filesError: { key: ValidationKey } | null;
  hasSaveFailed: boolean;
  isRestored: boolean;
  saveDraft(): Draft;
  discardDraft(): void;
  clearFilesError(): void;
  submitForm(): void;
}

function hasContent(draft: Draft | undefined, initialValues: FormValues): boolean {
  if (!draft) return false;
  const hasChangedValue = Object.entries(draft.values).some(([name, value]) => value !== initialValues[name]);
  return hasChangedValue || draft.files.length > 0 || draft.pages.length > 0;
}

/** A form for the agency: saved as a draft while it is typed, and moved to the outbox on submit. */
export function useSendForm<Input extends FormValues, Output>(
  options: SendFormOptions<Input, Output>,
): { form: UseFormReturn<Input, unknown, Output>; draft: DraftBinding } {
  const { entryId, formRoute } = options;
  const { drafts, outbox, intake } = useClient();
  const draftKey = entryId ? getEditDraftKey(entryId) : options.draftKey;
  const [initialValues] = useState(options.initialValues);
  const [isRestored, setIsRestored] = useState(
    () => !entryId && hasContent(drafts.get(draftKey), initialValues),
  );
  const [filesError, setFilesError] = useState<DraftBinding['filesError']>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isSubmitBlocked = useRef(false);

  const form = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(options.schema),
    defaultValues: { ...initialValues, ...drafts.get(draftKey)?.values } as DefaultValues<Input>,
  });
  const { subscribe, reset } = form;

  useEffect(() => {
    const stopSaving = subscribe({
      formState: { values: true },
      // `name` is absent for a reset, which must not create a draft.
      callback: ({ values, name }) => name && drafts.update(draftKey, () => ({ values: { ...values } })),
    });
    const stopResetting = drafts.store.subscribe((current, previous) => {
      if (!previous[draftKey] || current[draftKey]) return;
      reset(initialValues);
      setIsRestored(false);
      intake.clearStatus(draftKey);
    });
    return () => {
      stopSaving();
      stopResetting();
      intake.clearStatus(draftKey);
    };
  }, [subscribe, reset, drafts, intake, draftKey, initialValues]);

  const saveDraft = (): Draft => drafts.update(draftKey, () => ({ values: form.getValues() }));

  function findFilesError({ files, pages }: Draft): DraftBinding['filesError'] {
    if (intake.isBusy(draftKey)) return { key: 'validation.filesBusy' };
    if (pages.length > 0) return { key: 'validation.pagesNotJoined' };
    return files.length === 0 && options.isFileRequired?.(form.getValues())
      ? { key: 'validation.files' }
      : null;
  }

  /** Returns null when the entry could not be written. The draft is removed only after that write. */
  function queueDraft({ id: draftId, files }: Draft, values: Output): string | null {
    const content = { draftId, files, payload: options.createPayload(values) };
    try {
      if (entryId) outbox.replaceContent(entryId, content);
      return entryId ?? outbox.addEntry(content);
    } catch {
      return null;
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmitBlocked.current) return;
    isSubmitBlocked.current = true;
    let queuedId: string | null = null;
    await form.handleSubmit((values) => {
      const draft = saveDraft();
      const error = findFilesError(draft);
      queuedId = error ? null : queueDraft(draft, values);
      setFilesError(error);
      setHasSaveFailed(!error && !queuedId);
    })();
    isSubmitBlocked.current = queuedId !== null && !options.isReusable;
    if (queuedId) options.onQueued?.(queuedId);
  }

  return {
    form,
    draft: {
      draftKey,
      formRoute,
      filesError,
      hasSaveFailed,
      isRestored,
      saveDraft,
      discardDraft: () => drafts.remove(draftKey),
      clearFilesError: () => setFilesError(null),
      submitForm: () => void submitForm(),
    },
  };
}
