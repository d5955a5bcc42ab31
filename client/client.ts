import { createIntake, type Intake } from '@/intake/intake';
import { createTaskExecutor } from '@/outbox/execute-task';
import { createMarks, type Marks } from '@/outbox/marks';
import { createOutbox, type Outbox } from '@/outbox/outbox';
import { createServerCache, type ServerCache } from '@/queries/server-cache';
import type { Synchronizer } from '@/queries/synchronizer';
import { createHttpClient, type HttpClient } from '@/services/lib/http-client';
import { createRequestSender } from '@/services/lib/send-request';
import { createTokenRenewal, type TokenRenewal } from '@/services/lib/token-renewal';
import { checkOnline } from '@/services/service-status.api';
import { createAppLock, type AppLock } from '@/store/app-lock';
import { createDrafts, type Drafts } from '@/store/drafts';
import { createFileStore, type FileStore } from '@/store/file-store';
import { createLifetime, type Lifetime } from '@/store/lifetime';
import { createLocalState, type LocalState } from '@/store/local-state';
import { bindToLifetime } from '@/store/records';
import type { Account } from '@/store/secrets';
import type { Payload } from '@/types/outbox.type';
import type { ListName } from '@/types/overview.type';
import type { Session } from '@/types/session.type';
import type { Environment } from './environment';
import { createPushRegistration, type PushRegistration } from './push-registration';

/** Everything that belongs to one signed-in client. Once `lifetime` ends, none of it has any effect. */
export interface Client {
  account: Account;
  lifetime: Lifetime;
  tokens: TokenRenewal;
  http: HttpClient;
  anonymousHttp: HttpClient;
  cache: ServerCache;
  synchronizer: Synchronizer;
  outbox: Outbox;
  marks: Marks;
  drafts: Drafts;
  files: FileStore;
  intake: Intake;
  localState: LocalState;
  lock: AppLock;
  pushRegistration: PushRegistration;
}

function getAffectedLists(payload: Payload): ListName[] {
  if (payload.kind === 'submission') return ['documents', 'uploadRequests'];
  if (payload.kind === 'changeReport') return ['documents', 'changeReports'];
  return payload.kind === 'newThread' && payload.proposalId ? ['threads', 'proposals'] : ['threads'];
}

export async function openClient(
  environment: Environment,
  account: Account,
  session: Session,
  onRefreshRefused: (client: Client) => void,
): Promise<Client> {
  const { ports, agency, i18n, secrets } = environment;
  const { clock, databases } = ports;
  const { cacheDatabase, stateDatabase } = account;
  const lifetime = createLifetime();
  const cacheStorage = bindToLifetime(await databases.open(cacheDatabase.id, cacheDatabase.key), lifetime);
  const storage = bindToLifetime(await databases.open(stateDatabase.id, stateDatabase.key), lifetime);
  const createUuid = (): string => ports.crypto.createUuid();

  const sendRequest = createRequestSender(ports, agency.backendUrl, lifetime.signal);
  const tokens = createTokenRenewal({
    initialSession: session,
    sendRequest,
    saveSession: (renewed) => lifetime.runTracked(() => secrets.saveSession(renewed)),
    onRefreshRefused: () => onRefreshRefused(client),
  });
  const http = createHttpClient(tokens.sendAuthorized);
  const anonymousHttp = createHttpClient(sendRequest);

  const files = createFileStore(ports, account.fileKey, lifetime);
  const drafts = createDrafts(storage, createUuid);
  const marks = createMarks(storage, http, clock, lifetime);
  const outbox = createOutbox({
    storage,
    clock,
    lifetime,
    createUuid,
    checkOnline: () => checkOnline(ports.connectivity, anonymousHttp),
    executeTask: createTaskExecutor(http, files, ports.temporaryFiles),
    onDelivered: (payload) => void client.synchronizer.refreshData(getAffectedLists(payload)),
  });
  const cache = createServerCache({
    storage: cacheStorage,
    http,
    clock,
    onEcho({ clientRef, acknowledgement }) {
      if (clientRef) outbox.recordAcknowledgement(clientRef, acknowledgement);
    },
  });
  lifetime.addCleanup(() => cache.queryClient.clear());

  const client: Client = {
    account,
    lifetime,
    tokens,
    http,
    anonymousHttp,
    cache,
    outbox,
    marks,
    drafts,
    files,
    synchronizer: environment.createSynchronizer({ cache, marks, clock, storage: cacheStorage }),
    intake: createIntake({ ports, i18n, storage, drafts, files, lifetime }),
    localState: createLocalState(storage),
    lock: createAppLock(ports, storage, lifetime),
    pushRegistration: createPushRegistration(environment, http, storage),
  };
  return client;
}
