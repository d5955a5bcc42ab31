import { createStore, type StoreApi } from 'zustand/vanilla';
import { createI18n, resolveLanguage } from '@/i18n/create-i18n';
import type { Language } from '@/i18n/languages';
import type { Ports } from '@/ports';
import { resolveNotificationTarget } from '@/rules/notification-targets';
import { createHttpClient } from '@/services/lib/http-client';
import { createRequestSender } from '@/services/lib/send-request';
import { getServiceStatus } from '@/services/service-status.api';
import { loadPreferences } from '@/store/preferences';
import { createSecrets } from '@/store/secrets';
import type { Agency } from '@/types/agency.type';
import type { ServiceStatus } from '@/types/service-status.type';
import type { Environment } from './environment';
import { createFeedbackQueue, type FeedbackQueue } from './feedback-queue';
import { subscribeToResume } from './resume-events';
import { createSessionController, type SessionController } from './session';

/** The whole app without its screens. */
export interface Runtime extends Environment {
  session: SessionController;
  feedback: FeedbackQueue;
  serviceStatus: StoreApi<ServiceStatus>;
  language: StoreApi<Language>;
}

/** Resolves once the stored session is restored. It awaits no request. */
export async function startRuntime(
  ports: Ports,
  agency: Agency,
  createSynchronizer: Environment['createSynchronizer'],
): Promise<Runtime> {
  const preferences = await loadPreferences(ports.settingsStorage);
  const getLanguage = (): Language =>
    resolveLanguage(
      [preferences.store.getState().language, ...ports.device.getLanguageCodes()],
      agency.workingLanguage,
    );
  const language = createStore<Language>(getLanguage);
  const i18n = createI18n(language.getState());

  const environment = { ports, agency, i18n, preferences, createSynchronizer, secrets: createSecrets(ports) };
  const anonymousHttp = createHttpClient(createRequestSender(ports, agency.backendUrl));
  const feedback = createFeedbackQueue(environment);
  const session = createSessionController(environment, anonymousHttp, feedback);
  const serviceStatus = createStore<ServiceStatus>(() => ({}));

  function applyLanguage(): void {
    void i18n.changeLanguage(getLanguage());
    language.setState(getLanguage());
  }

  async function refreshServiceStatus(): Promise<void> {
    serviceStatus.setState(await getServiceStatus(anonymousHttp).catch(() => ({})), true);
  }

  preferences.store.subscribe(applyLanguage);
  subscribeToResume(ports, () => {
    if (getLanguage() !== language.getState()) applyLanguage();
    void session.restoreSession();
    void refreshServiceStatus();
  });
  ports.push.onTap((type, id) =>
    session.store.setState({ pendingTarget: resolveNotificationTarget(type, id) }),
  );
  ports.push.onReceive((type, id) => {
    void session.store
      .getState()
      .client?.synchronizer.refreshData(resolveNotificationTarget(type, id).staleLists);
  });

  await session.restoreSession();
  void refreshServiceStatus();
  return { ...environment, session, feedback, serviceStatus, language };
}
