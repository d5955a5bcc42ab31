import sampleAgency from '@/dev/agency.json';
import { createI18n } from '@/i18n/create-i18n';
import { createFormatter } from '@/rules/formatter';

/** Wednesday, 10:00 in Berlin. Summer time starts on the following Sunday. */
export const NOW = Date.parse('2027-03-24T09:00:00Z');

export function createTestFormatter(language = 'en') {
  return createFormatter(createI18n(language), language, sampleAgency);
}

export function createAppointment(startsAt: string, overrides = {}) {
  const endsAt = new Date(Date.parse(startsAt) + 3_600_000).toISOString();
  return {
    id: 'a',
    startsAt,
    endsAt,
    kind: 'inPerson',
    contactRole: 'Adviser',
    address: 'Street 1',
    notes: '',
    state: 'scheduled',
    ...overrides,
  };
}

export function createRequest(dueDate: string | null, overrides = {}) {
  return { id: 'r', title: 'Payslip', dueDate, state: 'open', ...overrides };
}

export function createEntry(payload: object, overrides = {}) {
  const delivery = { isUnconfirmed: false, acknowledgement: null, refusal: null };
  return {
    id: 'e',
    createdAt: NOW,
    queuedAt: NOW,
    pauseReason: null,
    payload,
    files: [delivery],
    ...delivery,
    ...overrides,
  };
}

export function createCaseInput(overrides: object) {
  return {
    now: NOW,
    timeZone: 'Europe/Berlin',
    prefs: { appointments: true, messages: true, proposals: true, statusChanges: true },
    entries: [],
    unreadableCount: 0,
    appointments: [],
    uploadRequests: [],
    applications: [],
    proposals: [],
    seenAppointments: {},
    seenDecisions: {},
    answeredProposals: {},
    owedSickNotes: {},
    ...overrides,
  };
}
