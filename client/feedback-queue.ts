import { createStore, type StoreApi } from 'zustand/vanilla';
import { postEntry } from '@/outbox/execute-task';
import { createOutbox, type Outbox } from '@/outbox/outbox';
import { createHttpClient } from '@/services/lib/http-client';
import { createRequestSender } from '@/services/lib/send-request';
import { checkOnline } from '@/services/service-status.api';
import { createLifetime } from '@/store/lifetime';
import { bindToLifetime } from '@/store/records';
import type { DatabaseSecret } from '@/store/secrets';
import { createTaskQueue } from '@/store/task-queue';
import type { OutboxEntry } from '@/types/outbox.type';
import type { FeedbackFormValues } from '@/validation/feedback.schema';
import type { Environment } from './environment';
import { subscribeToResume } from './resume-events';

const EMPTY_DRAFT: FeedbackFormValues = { rating: '', text: '' };

interface FeedbackState {
  outbox: Outbox | null;
  entries: OutboxEntry[];
  /** In memory only, because nothing that a visitor has not sent may be written to the phone. */
  draft: FeedbackFormValues;
}

/** A second, ownerless outbox with its own HTTP client. Its database exists only after the first feedback. */
export interface FeedbackQueue {
  store: StoreApi<FeedbackState>;
  openQueue(secret: DatabaseSecret): Promise<Outbox>;
  /** Resolves to the entry id. */
  submitFeedback(draftId: string, values: FeedbackFormValues): Promise<string>;
  closeQueue(): Promise<void>;
}

export function createFeedbackQueue({ ports, agency, secrets }: Environment): FeedbackQueue {
  const store = createStore<FeedbackState>(() => ({ outbox: null, entries: [], draft: EMPTY_DRAFT }));
  const enqueueTask = createTaskQueue();
  let lifetime = createLifetime();

  async function openQueue({ id, key }: DatabaseSecret): Promise<Outbox> {
    const http = createHttpClient(createRequestSender(ports, agency.backendUrl, lifetime.signal));
    const outbox = createOutbox({
      storage: bindToLifetime(await ports.databases.open(id, key), lifetime),
      clock: ports.clock,
      lifetime,
      createUuid: () => ports.crypto.createUuid(),
      checkOnline: () => checkOnline(ports.connectivity, http),
      executeTask: ({ entry }) => postEntry(http, entry),
    });
    store.setState({ outbox, entries: outbox.store.getState().entries });
    lifetime.addCleanup(outbox.store.subscribe(({ entries }) => store.setState({ entries })));
    lifetime.addCleanup(subscribeToResume(ports, outbox.flushEntries));
    outbox.flushEntries();
    return outbox;
  }

  async function openOrCreateQueue(): Promise<Outbox> {
    return openQueue((await secrets.readFeedbackDatabase()) ?? (await secrets.createFeedbackDatabase()));
  }

  return {
    store,
    openQueue: async (secret) => store.getState().outbox ?? openQueue(secret),
    submitFeedback: (draftId, { rating, text }) =>
      enqueueTask(async () => {
        const outbox = store.getState().outbox ?? (await lifetime.runTracked(openOrCreateQueue));
        const feedback = {
          rating: rating === '' ? undefined : Number(rating),
          text,
          appVersion: ports.device.appVersion,
          sentAt: new Date(ports.clock.now()).toISOString(),
        };
        const entryId = outbox.addEntry({ draftId, payload: { kind: 'feedback', feedback }, files: [] });
        store.setState({ draft: EMPTY_DRAFT });
        return entryId;
      }),
    async closeQueue() {
      await enqueueTask(() => lifetime.end());
      lifetime = createLifetime();
      store.setState(store.getInitialState());
    },
  };
}
