import { MINUTE_MS } from '@/constants/durations';
import type { Phone } from '../support/phone';
import { createPdf } from '../support/sample-files';
import { createReply, createSickNote, createSubmission } from '../support/sample-payloads';
import { setUpScenarios } from '../support/scenario';

const { createScenario, startSignedIn } = setUpScenarios();

function listFireTimes(phone: Phone, targetId: string) {
  const notifications = [...phone.notifications.values()].filter(({ target }) => target.id === targetId);
  return notifications.map(({ fireAt }) => new Date(fireAt).toISOString().replace(':00.000', '')).sort();
}

function listTargetTypes(phone: Phone) {
  return [...new Set([...phone.notifications.values()].map(({ target }) => target.type))].sort();
}

describe("an appointment's reminders", () => {
  test('are scheduled for the evening before and two hours ahead', async () => {
    const { phone } = await startSignedIn();

    expect(listFireTimes(phone, 'appointment-office')).toEqual(['2027-03-28T16:00Z', '2027-03-29T05:00Z']);
  });

  test.each([
    ['move with it', { startsAt: '2027-04-01T12:00:00Z' }, ['2027-03-31T16:00Z', '2027-04-01T10:00Z']],
    ['are removed when it is cancelled', { state: 'cancelled' }, []],
  ])('%s', async (_name, changes, expectedTimes) => {
    const { app, phone, server } = await startSignedIn();
    await server.callControl('PATCH', '/appointments/appointment-office', changes);

    await app.refreshData();

    expect(listFireTimes(phone, 'appointment-office')).toEqual(expectedTimes);
  });

  test('stay when the app starts offline with an unreadable cache', async () => {
    const { app, phone } = await startSignedIn();
    await app.setOnline(false);
    phone.storage.overwriteRecord('query.appointments/list', 'corrupt');

    await app.restartProcess();

    expect(listFireTimes(phone, 'appointment-office')).toHaveLength(2);
  });
});

test("a due date's reminders are removed when the request is fulfilled", async () => {
  const { phone, user } = await startSignedIn();
  expect(listFireTimes(phone, 'request-payslip')).toEqual(['2027-03-27T07:00Z', '2027-03-30T06:00Z']);

  await user.sendForm(createSubmission('request-payslip'), [createPdf('payslip.pdf')]);

  expect(listFireTimes(phone, 'request-payslip')).toEqual([]);
});

test("an owed sick note's reminders are removed when the note is sent", async () => {
  const { app, phone, user } = await startSignedIn();
  app.client.localState.owedSickNotes.set('2027-03-25', phone.time.nowMs);
  await app.waitUntilIdle();
  expect(listTargetTypes(phone)).toContain('sickNote');

  await user.sendForm(createSickNote(), [createPdf('note.pdf')]);

  expect(listTargetTypes(phone)).not.toContain('sickNote');
});

test.each([
  ['appointments', 'uploadRequest'],
  ['statusChanges', 'appointment'],
])('reminders follow the %s preference', async (preference, remainingType) => {
  const { app, phone } = await startSignedIn();
  const { preferences } = app.runtime;
  const { notifications } = preferences.store.getState();

  preferences.update({ notifications: { ...notifications, [preference]: false } });
  await app.waitUntilIdle();
  expect(listTargetTypes(phone)).toEqual([remainingType]);
  preferences.update({ notifications });
  await app.waitUntilIdle();

  expect(listTargetTypes(phone)).toEqual(['appointment', 'uploadRequest']);
});

test('reminders follow the language', async () => {
  const { app, phone } = await startSignedIn();
  const listTitles = () => [...phone.notifications.values()].map(({ title }) => title);
  const englishTitles = listTitles();

  app.runtime.preferences.update({ language: 'de' });
  await app.waitUntilIdle();

  expect(listTitles().filter((title) => !englishTitles.includes(title))).toHaveLength(englishTitles.length);
});

test('reminders are scheduled once permission is granted in Settings', async () => {
  const scenario = createScenario();
  scenario.phone.notificationPermission = 'denied';
  const { app, phone } = await startSignedIn(scenario);
  expect(listTargetTypes(phone)).toEqual([]);

  phone.notificationPermission = 'granted';
  await app.suspendProcess(MINUTE_MS);

  expect(listTargetTypes(phone)).toEqual(['appointment', 'uploadRequest']);
});

describe('the warning about unsent items', () => {
  async function queueOffline() {
    const scenario = await startSignedIn();
    await scenario.app.setOnline(false);
    await scenario.user.sendForm(createReply('Confidential'));
    return scenario;
  }

  test('is first due after 30 minutes and holds no content', async () => {
    const { phone } = await queueOffline();

    expect(listFireTimes(phone, 'all')[0]).toBe('2027-03-26T10:30Z');
    expect(JSON.stringify([...phone.notifications])).not.toMatch(/Confidential|A question|Lindqvist/);
  });

  test('is cancelled and dismissed on success', async () => {
    const { app, phone } = await queueOffline();
    await app.suspendProcess(45 * MINUTE_MS);
    expect(listTargetTypes(phone)).toContain('unsent');

    await app.setOnline(true);

    expect(listTargetTypes(phone)).not.toContain('unsent');
  });
});
