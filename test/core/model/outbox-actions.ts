import * as fc from 'fast-check';
import { canRemoveFile, isSent } from '@/rules/outbox-status';
import type { Payload } from '@/types/outbox.type';
import { createPdf } from '../../support/sample-files';
import {
  createNewThread,
  createReply,
  createSickNote,
  createSubmission,
} from '../../support/sample-payloads';
import type { Scenario } from '../../support/scenario';
import { FORM } from '../../support/user';
import { defineAction, defineClientAction, selectItem } from './action';
import { OVERSIZED_FILE_NAME } from './faults';
import { checkInvariant, type Model } from './model';

const KINDS = ['reply', 'newThread', 'replyToNewThread', 'submission', 'sickNote'] as const;
const entryIndex = fc.nat(3);

function createPayload(model: Model, { app, server }: Scenario, kind: (typeof KINDS)[number], text: string) {
  const { threads, uploadRequests } = server.getCase(model.signedInLogin);
  const newThread = app.entries.findLast(({ payload }) => payload.kind === 'newThread');
  if (kind === 'reply') return createReply(text, threads[0]?.id);
  if (kind === 'replyToNewThread' && newThread) return createReply(text, newThread.id);
  if (kind === 'submission') return createSubmission(uploadRequests[0]?.id);
  return kind === 'sickNote' ? createSickNote(text) : createNewThread(text);
}

function editPayload(payload: Payload): Payload {
  if ('body' in payload) return { ...payload, body: `${payload.body} edited` };
  return 'note' in payload ? { ...payload, note: `${payload.note} edited` } : createSubmission();
}

function listUnsent(model: Model, { app }: Scenario) {
  return model.items.flatMap((item) => {
    const entry = app.entries.find(({ id }) => id === item.entryId);
    return entry && !isSent(entry) ? { item, entry } : [];
  });
}

export const submitForm = defineClientAction(
  'submitForm',
  {
    kind: fc.constantFrom(...KINDS),
    fileNames: fc.oneof(
      fc.constant<string[]>([]),
      fc.array(fc.constantFrom('a.pdf', 'b.pdf', OVERSIZED_FILE_NAME), { maxLength: 3 }),
    ),
    isDoubleTap: fc.boolean(),
  },
  async (model, scenario, { kind, fileNames, isDoubleTap }) => {
    const { app, user } = scenario;
    const needsFile = fileNames.length === 0 && (kind === 'submission' || kind === 'sickNote');
    const files = (needsFile ? ['a.pdf'] : fileNames).map((name) => ({ name, marker: model.createMarker() }));
    const textMarker = model.createMarker();
    const payload = createPayload(model, scenario, kind, textMarker);

    app.client.drafts.remove(FORM.draftKey);
    const content = await user.fillForm(
      payload,
      files.map(({ name, marker }) => createPdf(name, marker)),
    );
    if (app.isKilled || content.files.length < files.length) return;
    model.items.push({
      entryId: app.client.outbox.addEntry(content),
      owner: model.signedInLogin!,
      payload,
      textMarker,
      fileMarkers: files.map(({ marker }) => marker),
      isAbandoned: false,
      mayBeOvertaken: false,
      wasShownAsSent: false,
    });
    if (isDoubleTap) app.client.outbox.addEntry(content);
    checkInvariant(!user.getDraft(), 'At most once: a submitted draft remains in its form.');
  },
);

export const retryEntry = defineClientAction('retryEntry', { entryIndex }, (model, scenario, input) => {
  const selected = selectItem(listUnsent(model, scenario), input.entryIndex);
  if (selected) scenario.app.client.outbox.retryEntry(selected.entry.id);
});

export const discardEntry = defineClientAction('discardEntry', { entryIndex }, (model, scenario, input) => {
  const selected = selectItem(listUnsent(model, scenario), input.entryIndex);
  if (!selected) return;
  scenario.app.client.outbox.discardEntry(selected.entry.id);
  selected.item.isAbandoned = true;
});

export const editEntry = defineClientAction(
  'editEntry',
  { entryIndex, isCancelled: fc.constantFrom(false, false, true) },
  (model, scenario, input) => {
    const item = selectItem(listUnsent(model, scenario), input.entryIndex)?.item;
    if (!item) return;
    const payload = editPayload(item.payload);
    if (input.isCancelled) scenario.app.client.outbox.pauseForEditing(item.entryId);
    else if (scenario.user.editEntry(item.entryId, payload)) item.payload = payload;
  },
);

export const resolveRefusedFile = defineClientAction(
  'resolveRefusedFile',
  { choice: fc.constantFrom('replace', 'remove') },
  async (model, scenario, { choice }) => {
    const selected = listUnsent(model, scenario).find(({ entry }) =>
      entry.files.some(({ refusal }) => refusal),
    );
    if (!selected) return;
    const { item, entry } = selected;
    const fileIndex = entry.files.findIndex(({ refusal }) => refusal);
    const fileId = entry.files[fileIndex]!.id;
    if (choice === 'remove' && canRemoveFile(entry)) {
      scenario.app.client.outbox.replaceFile(entry.id, fileId, null);
      item.fileMarkers.splice(fileIndex, 1);
    } else {
      const marker = model.createMarker();
      const isReplaced = await scenario.user.replaceFile(
        entry.id,
        fileId,
        createPdf('replacement.pdf', marker),
      );
      if (isReplaced) item.fileMarkers[fileIndex] = marker;
    }
  },
);

export const deleteStoredFile = defineAction('deleteStoredFile', {}, (model, { phone }) => {
  const [fileId] = phone.storage.durableFiles.keys();
  if (!fileId) return;
  phone.storage.durableFiles.delete(fileId);
  model.deletedFileIds.add(fileId);
});

export const sendFeedback = defineAction('sendFeedback', {}, async (model, { app }) => {
  model.hasFeedbackQueue = true;
  const draftId = app.runtime.ports.crypto.createUuid();
  await app.runUntilIdle(app.runtime.feedback.submitFeedback(draftId, { rating: '4', text: draftId }));
});
