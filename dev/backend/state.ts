import type { Feedback } from '@/types/feedback.type';
import type { ServiceStatus } from '@/types/service-status.type';
import type { ClientCase } from './domain/client-case';
import type { PdfLink } from './domain/official-files';
import type { ServerSession } from './domain/sessions';
import { createBusyCase } from './fixtures/busy-case';
import { createEmptyCase, createNoConsentCase } from './fixtures/small-cases';
import { clearFailures, type Failure } from './http/failures';
import type { IdempotencyRecord } from './http/idempotency';
import type { LoggedRequest } from './http/request-log';

const INITIAL_REFERENCE_SEQUENCE = 91_376;

interface ResettableState {
  clients: ClientCase[];
  sessions: ServerSession[];
  /** By link token. */
  pdfLinks: Map<string, PdfLink>;
  /** By client id and Idempotency-Key. */
  idempotencyRecords: Map<string, IdempotencyRecord>;
  referenceSequence: number;
  feedback: Feedback[];
  serviceStatus: ServiceStatus;
  delayMs: number;
  requests: LoggedRequest[];
}

export interface BackendState extends ResettableState {
  now: () => number;
  /** Keeps rising across a reset or restart, because a polling app keeps the last sequence that it received. */
  pushSequence: number;
  failures: Failure[];
  /** Each callback resumes a request that is suspended until the failures are cleared. */
  resumeCallbacks: (() => void)[];
}

function createResettableState(nowMs: number): ResettableState {
  return {
    clients: [createBusyCase(nowMs), createEmptyCase(nowMs), createNoConsentCase(nowMs)],
    sessions: [],
    pdfLinks: new Map(),
    idempotencyRecords: new Map(),
    referenceSequence: INITIAL_REFERENCE_SEQUENCE,
    feedback: [],
    serviceStatus: {},
    delayMs: 0,
    requests: [],
  };
}

export function createState(now: () => number): BackendState {
  return { ...createResettableState(now()), now, pushSequence: now(), failures: [], resumeCallbacks: [] };
}

export function resetState(state: BackendState): void {
  clearFailures(state);
  Object.assign(state, createResettableState(state.now()));
}
