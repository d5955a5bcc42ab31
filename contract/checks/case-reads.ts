import assert from 'node:assert/strict';
import { DAY_MS } from '@/constants/durations';
import { PAST_APPOINTMENT_DAYS } from '@/constants/limits';
import type { Checker } from '../checker';
import { OPEN_APPLICATION_STATUSES } from '../routes';
import { checkItem, checkList } from './lists';
import { checkOverviewSection } from './overview';

async function checkAppointments(checker: Checker): Promise<void> {
  const fromMs = Date.now() - PAST_APPOINTMENT_DAYS * DAY_MS;
  const appointments = await checkList(checker, 'GET /appointments', {
    request: { query: { from: new Date(fromMs).toISOString() } },
    getSortKey: ({ startsAt }) => Date.parse(startsAt),
  });
  if (appointments) {
    await checker.checkRule('GET /appointments', 'filters by from', () => {
      for (const { startsAt } of appointments)
        assert(Date.parse(startsAt) >= fromMs, `startsAt ${startsAt} is before from`);
    });
  }
  await checkItem(checker, 'GET /appointments/{id}', appointments);
  await checkOverviewSection(checker, {
    name: 'appointments',
    selectTop: (overview) => overview.appointments,
    currentItems: appointments?.filter(
      ({ state, endsAt }) => state === 'scheduled' && Date.parse(endsAt) > Date.now(),
    ),
  });
}

async function checkProposals(checker: Checker): Promise<void> {
  const proposals = await checkList(checker, 'GET /proposals', {
    getSortKey: ({ receivedAt }) => -Date.parse(receivedAt),
  });
  await checkItem(checker, 'GET /proposals/{id}', proposals);
  await checkOverviewSection(checker, {
    name: 'proposals',
    selectTop: (overview) => overview.proposals,
    currentItems: proposals?.filter(({ seen }) => !seen),
  });
}

async function checkApplications(checker: Checker): Promise<void> {
  const applications = await checkList(checker, 'GET /applications', {
    getSortKey: ({ submittedAt }) => -Date.parse(submittedAt),
  });
  await checkItem(checker, 'GET /applications/{id}', applications);
  await checkOverviewSection(checker, {
    name: 'applications',
    selectTop: (overview) => overview.applications,
    currentItems: applications?.filter(({ status }) => OPEN_APPLICATION_STATUSES.includes(status)),
  });
}

async function checkUploadRequests(checker: Checker): Promise<void> {
  const uploadRequests = await checkList(checker, 'GET /upload-requests');
  await checkItem(checker, 'GET /upload-requests/{id}', uploadRequests);
  await checkOverviewSection(checker, {
    name: 'uploadRequests',
    selectTop: (overview) => overview.uploadRequests,
    currentItems: uploadRequests?.filter(({ state }) => state === 'open'),
  });
}

export async function checkCaseReads(checker: Checker): Promise<void> {
  await checker.checkRule('GET /overview', 'matches the schema', () => checker.callRoute('GET /overview'));
  await checkAppointments(checker);
  await checkProposals(checker);
  await checkApplications(checker);
  await checkUploadRequests(checker);
  await checker.checkRule('GET /service-status', 'matches the schema, or answers 404', async () => {
    const { status } = await checker.sendRequest('GET /service-status');
    if (status !== 404) await checker.callRoute('GET /service-status');
  });
}
