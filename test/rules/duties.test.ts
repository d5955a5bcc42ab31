import { getFingerprint } from '@/rules/appointments';
import { listDuties } from '@/rules/duties';
import { createAppointment, createCaseInput, createEntry, createRequest } from './builders';

const NEXT_WEEK = '2027-03-31T08:00:00Z';
const SEEN_NEXT_WEEK = { a: getFingerprint(createAppointment(NEXT_WEEK)) };

const createApplication = (status: string, at = '2027-03-22T08:00:00Z') => ({
  id: status,
  type: 'Benefit',
  status,
  history: [{ status, at }],
});
const createProposal = (overrides = {}) => ({
  id: 'p',
  jobTitle: 'Cook',
  receivedAt: '2027-03-20T08:00:00Z',
  seen: true,
  ...overrides,
});
const listKinds = (overrides: object) => listDuties(createCaseInput(overrides)).map(({ kind }) => kind);

it.each([
  ['sendWaiting', { entries: [createEntry({ kind: 'reply' })] }],
  ['sendFailed', { entries: [createEntry({ kind: 'reply' }, { pauseReason: 'expired' })] }],
  ['sendFailed', { unreadableCount: 1 }],
  ['appointmentToday', { appointments: [createAppointment('2027-03-24T08:30:00Z')] }],
  ['appointmentTomorrow', { appointments: [createAppointment('2027-03-24T23:30:00Z')] }],
  [
    'appointmentMoved',
    { appointments: [createAppointment('2027-04-01T08:00:00Z')], seenAppointments: SEEN_NEXT_WEEK },
  ],
  [
    'appointmentMoved',
    {
      appointments: [createAppointment(NEXT_WEEK, { address: 'Street 2' })],
      seenAppointments: SEEN_NEXT_WEEK,
    },
  ],
  [
    'appointmentCancelled',
    {
      appointments: [createAppointment(NEXT_WEEK, { state: 'cancelled' })],
      seenAppointments: SEEN_NEXT_WEEK,
    },
  ],
  ['uploadOverdue', { uploadRequests: [createRequest('2027-03-23')] }],
  ['uploadDueToday', { uploadRequests: [createRequest('2027-03-24')] }],
  ['uploadDueSoon', { uploadRequests: [createRequest('2027-03-27')] }],
  ['uploadDueLater', { uploadRequests: [createRequest('2027-03-28')] }],
  ['uploadUndated', { uploadRequests: [createRequest(null)] }],
  ['infoRequested', { applications: [createApplication('infoRequested')] }],
  ['applicationDecided', { applications: [createApplication('decided')] }],
  ['proposalUnanswered', { proposals: [createProposal()] }],
  ['sickNoteOwed', { owedSickNotes: { '2027-03-23': 0 } }],
])('finds the duty %s (%#)', (expectedKind, input) => {
  expect(listKinds(input)).toEqual([expectedKind]);
});

it.each([
  ['an empty case', {}],
  ['an appointment that has ended', { appointments: [createAppointment('2027-03-24T08:00:00Z')] }],
  ['an appointment the day after tomorrow', { appointments: [createAppointment('2027-03-25T23:00:00Z')] }],
  [
    'the same instant in another offset',
    { appointments: [createAppointment('2027-03-31T10:00:00+02:00')], seenAppointments: SEEN_NEXT_WEEK },
  ],
  ['a fulfilled request', { uploadRequests: [createRequest('2027-03-23', { state: 'fulfilled' })] }],
  [
    'a decision that was opened',
    { applications: [createApplication('decided')], seenDecisions: { decided: true } },
  ],
  ['an old decision', { applications: [createApplication('decided', '2027-01-01T08:00:00Z')] }],
  ['a proposal answered on the website', { proposals: [createProposal({ answerThreadId: 't' })] }],
  ['a proposal answered on this phone', { proposals: [createProposal()], answeredProposals: { p: true } }],
])('finds no duty in %s', (_, input) => {
  expect(listKinds(input)).toEqual([]);
});

it('names a linked upload request instead of its application', () => {
  const uploadRequests = [createRequest(null, { relatedApplicationId: 'infoRequested' })];
  expect(listKinds({ applications: [createApplication('infoRequested')], uploadRequests })).toEqual([
    'uploadUndated',
  ]);
});

it('does not ask for an upload that is already waiting', () => {
  const entries = [createEntry({ kind: 'submission', matterId: 'r' })];
  expect(listKinds({ uploadRequests: [createRequest('2027-03-24')], entries })).toEqual(['sendWaiting']);
});

it('orders duties by urgency', () => {
  const input = {
    proposals: [createProposal()],
    applications: [createApplication('decided')],
    uploadRequests: [createRequest('2027-04-20'), createRequest('2027-03-01', { id: 'late' })],
    appointments: [createAppointment('2027-03-25T08:00:00Z'), createAppointment('2027-03-24T14:00:00Z')],
    entries: [createEntry({ kind: 'reply' })],
  };
  expect(listKinds(input)).toEqual([
    'sendWaiting',
    'appointmentToday',
    'uploadOverdue',
    'appointmentTomorrow',
    'uploadDueLater',
    'applicationDecided',
    'proposalUnanswered',
  ]);
});
