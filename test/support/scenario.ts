import { setMaxListeners } from 'node:events';
import { startBackend, type Backend, type BackendOptions } from '@/dev/backend/server';
import { resetState } from '@/dev/backend/state';
import { HeadlessApp } from './headless-app';
import { Phone } from './phone';
import { TestServer } from './test-server';
import { User } from './user';

// Each request in flight listens to its client's abort signal, and Node warns above 10 listeners.
setMaxListeners(100);

export interface Scenario {
  phone: Phone;
  server: TestServer;
  app: HeadlessApp;
  user: User;
}

/** Runs one backend for the calling test file. Each scenario resets it and gets a new phone. */
export function setUpScenarios(options: BackendOptions = { closeConnections: true }) {
  let backend: Backend;
  let phone = new Phone();

  beforeAll(async () => {
    backend = await startBackend({ ...options, now: () => phone.time.nowMs });
  });
  afterAll(() => backend.close());

  /** The app is installed but not started. */
  function createScenario(): Scenario {
    phone = new Phone();
    resetState(backend.state);
    const app = new HeadlessApp(phone, backend.url);
    return { phone, app, server: new TestServer(backend), user: new User(app) };
  }

  /** The busy client is signed in, the cache is filled and the logs are empty. */
  async function startSignedIn(scenario = createScenario()) {
    await scenario.app.restartProcess();
    await scenario.app.signIn();
    scenario.server.clearRequests();
    scenario.phone.network.exchanges = [];
    scenario.phone.storage.writtenKeys = [];
    return scenario;
  }

  return { createScenario, startSignedIn };
}
