import { getMessagesResource, getThreadsResource, overviewResource } from '@/queries/resources';
import { getEditDraftKey } from '@/rules/draft-keys';
import { applyReadMarks } from '@/rules/unread';
import type { Payload } from '@/types/outbox.type';
import { storedFileSchema } from '@/types/stored-file.type';
import type { HeadlessApp } from './headless-app';
import type { SampleFile } from './sample-files';

export const FORM = { draftKey: 'form', list: 'files', formRoute: '/report-change' } as const;

/** Drives the core in the same steps as the hooks do. Mail is read in the Benefits mailbox. */
export class User {
  constructor(private readonly app: HeadlessApp) {}

  /** Resolves to the rejections. */
  async pickFiles(files: SampleFile[], list: 'files' | 'pages' = 'files') {
    const { intake } = this.app.client;
    this.app.phone.setPickerResult(files);
    await this.app.runUntilIdle(intake.pickFiles('documents', { ...FORM, list }));
    return intake.statuses.getState()[FORM.draftKey]?.rejections;
  }

  getDraft() {
    return this.app.client.drafts.get(FORM.draftKey);
  }

  typeValues(values: Record<string, string>) {
    return this.app.client.drafts.update(FORM.draftKey, () => ({ values }));
  }

  /** Resolves to the content that Send passes to the outbox. */
  async fillForm(payload: Payload, files: SampleFile[] = []) {
    if (files.length > 0) await this.pickFiles(files);
    const draft = this.typeValues({ text: JSON.stringify(payload) });
    return { draftId: draft.id, files: draft.files, payload };
  }

  /** Resolves to the entry id. */
  async sendForm(payload: Payload, files: SampleFile[] = []) {
    const content = await this.fillForm(payload, files);
    const entryId = this.app.client.outbox.addEntry(content);
    await this.app.waitUntilIdle();
    return entryId;
  }

  retryEntry(entryId: string) {
    this.app.client.outbox.retryEntry(entryId);
    return this.app.waitUntilIdle();
  }

  /** Returns false if the outbox does not allow the edit. */
  editEntry(entryId: string, payload: Payload) {
    const { outbox, drafts } = this.app.client;
    if (!outbox.pauseForEditing(entryId)) return false;
    const files = this.app.getEntry(entryId).files.map((file) => storedFileSchema.parse(file));
    const draft = drafts.update(getEditDraftKey(entryId), () => ({ files }));
    outbox.replaceContent(entryId, { draftId: draft.id, payload, files });
    return true;
  }

  /** Resolves to false if the intake rejects `replacement`. */
  async replaceFile(entryId: string, fileId: string, replacement: SampleFile) {
    const { outbox, drafts } = this.app.client;
    drafts.remove(FORM.draftKey);
    await this.pickFiles([replacement]);
    const storedFile = this.getDraft()?.files[0];
    if (!storedFile) return false;
    outbox.replaceFile(entryId, fileId, storedFile);
    drafts.remove(FORM.draftKey);
    await this.app.waitUntilIdle();
    return true;
  }

  listThreads() {
    return this.app.client.cache.readItems(getThreadsResource('benefits')) ?? [];
  }

  listMessages(threadId: string) {
    return this.app.client.cache.readItems(getMessagesResource(threadId)) ?? [];
  }

  /** Marks the cached messages of the thread as read. */
  readThread(threadId: string) {
    const thread = this.listThreads().find(({ id }) => id === threadId);
    const [newestMessage] = this.listMessages(threadId);
    if (thread && newestMessage) this.app.client.marks.markRead(thread, newestMessage);
    return this.app.waitUntilIdle();
  }

  getBadgeCount() {
    const { cache, marks } = this.app.client;
    const summary = cache.readData(overviewResource)?.mailboxes.benefits;
    return summary && applyReadMarks(summary, 'benefits', marks.readThreads.store.getState()).count;
  }
}
