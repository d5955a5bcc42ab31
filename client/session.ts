import { createStore, type StoreApi } from 'zustand/vanilla';
import type { NotificationTarget } from '@/rules/notification-targets';
import { createSession, revokeSession } from '@/services/auth.api';
import type { HttpClient } from '@/services/lib/http-client';
import type { Account } from '@/store/secrets';
import { createTaskQueue, ignoreError } from '@/store/task-queue';
import { deleteClientData, isWipeRequired, markWipePending, wipeDevice } from '@/store/wipe';
import type { Session, SignInRequest } from '@/types/session.type';
import { openClient, type Client } from './client';
import type { Environment } from './environment';
import type { FeedbackQueue } from './feedback-queue';
import { startGarbageCollection } from './garbage-collection';
import { startClient } from './start-client';

export interface SessionState {
  /** 'expired': the refresh was refused, and the client's drafts and outbox wait for the next sign-in. */
  phase: 'starting' | 'storageUnavailable' | 'signedOut' | 'expired' | 'signedIn';
  client: Client | null;
  /** Where to go as soon as a client is signed in and unlocked. */
  pendingTarget: NotificationTarget | null;
}

export interface SessionController {
  store: StoreApi<SessionState>;
  /** Never rejects. While storage is unreadable it changes nothing and can be called again. */
  restoreSession(): Promise<void>;
  /** Also unlocks the signed-in client. Another client's data is wiped only if `confirmWipe` resolves to true. */
  signIn(credentials: SignInRequest, confirmWipe: () => Promise<boolean>): Promise<void>;
  signOut(): Promise<void>;
}

export function createSessionController(
  environment: Environment,
  anonymousHttp: HttpClient,
  feedback: FeedbackQueue,
): SessionController {
  const { ports, secrets } = environment;
  const store = createStore<SessionState>(() => ({ phase: 'starting', client: null, pendingTarget: null }));
  // Transitions never overlap, so a sign-in cannot write while a wipe is still deleting.
  const enqueueTransition = createTaskQueue();
  // Stands in for the stored wipe marker, which a full disk can reject.
  let isWipePending = false;
  let signOutCount = 0;

  function discardSession({ refreshToken }: Session): Promise<void> {
    return revokeSession(anonymousHttp, refreshToken).catch(ignoreError);
  }

  async function activateClient(account: Account, session: Session, isNewSession: boolean): Promise<void> {
    const client = await openClient(environment, account, session, expireSession);
    startGarbageCollection(client, await ports.durableFiles.listIds().catch(() => []));
    const formRoute = await client.intake.recoverInterruptedPick().catch(() => null);
    if (formRoute) store.setState({ pendingTarget: { route: formRoute, staleLists: [] } });
    await ports.temporaryFiles.deleteAll().catch(ignoreError);
    if (isNewSession) client.lock.unlock();
    startClient(environment, client, isNewSession);
    store.setState({ phase: 'signedIn', client });
  }

  async function deactivateClient(phase: 'signedOut' | 'expired'): Promise<void> {
    const { client } = store.getState();
    store.setState({ phase, client: null });
    await client?.lifetime.end();
  }

  function expireSession(client: Client): void {
    enqueueTransition(async () => {
      if (store.getState().client !== client) return;
      await deactivateClient('expired');
      await secrets.removeSession();
    }).catch(ignoreError);
  }

  async function wipeEverything(): Promise<void> {
    await markWipePending(ports);
    store.setState({ pendingTarget: null });
    await deactivateClient('signedOut');
    await feedback.closeQueue();
    try {
      await wipeDevice(ports);
    } catch (error) {
      // Nobody may sign in before `restoreSession` has finished the wipe.
      isWipePending = true;
      store.setState({ phase: 'storageUnavailable' });
      throw error;
    }
  }

  async function loadStoredSession(): Promise<void> {
    if (isWipePending || (await isWipeRequired(ports))) await wipeDevice(ports);
    isWipePending = false;
    const [account, session, feedbackDatabase] = await Promise.all([
      secrets.readAccount(),
      secrets.readSession(),
      secrets.readFeedbackDatabase(),
    ]);
    // Feedback that cannot be opened must not keep a client from the app.
    if (feedbackDatabase) await feedback.openQueue(feedbackDatabase).catch(ignoreError);
    if (account && session?.clientId === account.clientId) return activateClient(account, session, false);

    if (!account) {
      // Without the account's keys, the data can never be read again and the tokens have no owner.
      await secrets.removeSession();
      await deleteClientData(ports, feedbackDatabase ? [feedbackDatabase.id] : []);
    }
    await ports.temporaryFiles.deleteAll();
    store.setState({ phase: account ? 'expired' : 'signedOut' });
  }

  async function adoptSession(session: Session, username: string): Promise<void> {
    const { client } = store.getState();
    if (client) {
      const previousSession = client.tokens.getSession();
      await client.tokens.replaceSession(session);
      client.lock.unlock();
      // Revoking a session also drops the phone's push registration.
      void discardSession(previousSession).then(client.pushRegistration.enableNotifications);
      return;
    }
    const storedAccount = await secrets.readAccount();
    const account = await (storedAccount
      ? secrets.saveAccount({ ...storedAccount, username })
      : secrets.createAccount(session.clientId, username));
    await secrets.saveSession(session);
    await activateClient(account, session, true);
  }

  return {
    store,
    restoreSession: () =>
      enqueueTransition(async () => {
        if (!['starting', 'storageUnavailable'].includes(store.getState().phase)) return;
        await loadStoredSession().catch(() => store.setState({ phase: 'storageUnavailable' }));
      }),
    async signIn(credentials, confirmWipe) {
      const previousSignOutCount = signOutCount;
      const session = await createSession(anonymousHttp, credentials);
      await enqueueTransition(async () => {
        if (signOutCount !== previousSignOutCount) return void discardSession(session);
        const owner = store.getState().client?.account ?? (await secrets.readAccount());
        if (owner && owner.clientId !== session.clientId) {
          if (!(await confirmWipe())) return void discardSession(session);
          await wipeEverything();
        }
        await adoptSession(session, credentials.username);
      });
    },
    signOut: () =>
      enqueueTransition(async () => {
        const session = store.getState().client?.tokens.getSession();
        if (session) void discardSession(session);
        signOutCount += 1;
        await wipeEverything().catch(ignoreError);
      }),
  };
}
