import { startRuntime, type Runtime } from '@/client/runtime';
import sampleAgency from '@/dev/agency.json';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { createSynchronizer } from '@/queries/synchronizer';
import { getEntryStatus } from '@/rules/outbox-status';
import type { Agency } from '@/types/agency.type';
import type { Phone } from './phone';

/** The real app without its screens. Each asynchronous method resolves once the app is idle again. */
export class HeadlessApp {
  runtime!: Runtime;
  private appProcess = new AbortController();

  constructor(
    readonly phone: Phone,
    private readonly backendUrl: string,
  ) {}

  get isKilled() {
    return this.appProcess.signal.aborted;
  }

  get session() {
    return this.runtime.session.store.getState();
  }

  get client() {
    if (!this.session.client) throw new Error(`No client is signed in: phase=${this.session.phase}.`);
    return this.session.client;
  }

  get entries() {
    return this.client.outbox.store.getState().entries;
  }

  getEntry(entryId: string) {
    const entry = this.entries.find(({ id }) => id === entryId);
    if (!entry) throw new Error(`The outbox has no entry ${entryId}.`);
    return entry;
  }

  getStatus(entryId: string) {
    return getEntryStatus(this.getEntry(entryId));
  }

  waitUntilIdle() {
    return this.phone.network.drain();
  }

  /** Resolves to undefined if `operation` is still pending when the app is idle, as it is after a kill. */
  async runUntilIdle<Result>(operation: Promise<Result>) {
    const idleness = this.waitUntilIdle().then(() => undefined);
    return Promise.race([operation, idleness]).finally(() => idleness);
  }

  killProcess() {
    this.appProcess.abort();
  }

  /** Unlike the other methods, it resolves at the first frame, before any request has been carried. */
  async launchProcess() {
    this.killProcess();
    this.appProcess = new AbortController();
    const agency = { ...(sampleAgency as Agency), backendUrl: this.backendUrl };
    this.runtime = await startRuntime(this.phone.createPorts(this.appProcess), agency, createSynchronizer);
  }

  restartProcess() {
    return this.runUntilIdle(this.launchProcess());
  }

  signIn({ username, password } = TEST_LOGINS.busy, confirmWipe = async () => true) {
    return this.runUntilIdle(this.runtime.session.signIn({ username, password }, confirmWipe));
  }

  signOut() {
    return this.runUntilIdle(this.runtime.session.signOut());
  }

  refreshData() {
    return this.runUntilIdle(this.client.synchronizer.refreshData());
  }

  setOnline(isOnline: boolean) {
    this.phone.network.isReachable = isOnline;
    this.phone.reportConnectivity(isOnline);
    return this.waitUntilIdle();
  }

  releaseHeldTransfers() {
    this.phone.network.releaseHeld();
    return this.waitUntilIdle();
  }

  /** Lets `durationMs` pass with the app running. */
  async advanceTime(durationMs: number) {
    const { time } = this.phone;
    const endMs = time.nowMs + durationMs;
    do await this.waitUntilIdle();
    while (time.fireNextTimer(endMs));
    time.nowMs = endMs;
  }

  /** Lets `durationMs` pass with the app suspended in the background, and returns to the foreground. */
  async suspendProcess(durationMs: number) {
    this.phone.setAppState('background');
    await this.waitUntilIdle();
    this.phone.time.nowMs += durationMs;
    this.phone.setAppState('active');
    await this.advanceTime(0);
  }
}
