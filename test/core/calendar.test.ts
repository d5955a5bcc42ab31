import { createCalendarEvent, syncCalendarEvent } from '@/client/calendar-events';
import { appointmentsResource } from '@/queries/resources';
import { getChangeSince } from '@/rules/appointments';
import { formatter } from '../support/formatter';
import type { HeadlessApp } from '../support/headless-app';
import { setUpScenarios, type Scenario } from '../support/scenario';

const APPOINTMENT_ID = 'appointment-office';
/** The day after Berlin changes to summer time. */
const NEW_START = '2027-03-29T07:00:00Z';
const { startSignedIn } = setUpScenarios();

function getAppointment({ client }: HeadlessApp) {
  return client.cache.readData(appointmentsResource)!.find(({ id }) => id === APPOINTMENT_ID)!;
}

function getOfferedChange(app: HeadlessApp) {
  return getChangeSince(
    getAppointment(app),
    app.client.localState.calendarLinks.get(APPOINTMENT_ID)?.fingerprint,
  );
}

function syncEvent(app: HeadlessApp) {
  const appointment = getAppointment(app);
  const event = createCalendarEvent(formatter, 'Employment agency', appointment);
  return syncCalendarEvent(
    app.runtime.ports.calendar,
    app.client.localState.calendarLinks,
    appointment,
    event,
  );
}

async function changeAppointment({ app, server }: Scenario, changes: object) {
  await server.callControl('PATCH', `/appointments/${APPOINTMENT_ID}`, changes);
  await app.refreshData();
}

async function startWithEvent() {
  const scenario = await startSignedIn();
  await changeAppointment(scenario, { startsAt: '2027-03-27T08:00:00Z' });
  await syncEvent(scenario.app);
  return scenario;
}

test('adding an appointment twice makes one event, also across a restart', async () => {
  const { app, phone } = await startWithEvent();

  await app.restartProcess();
  await syncEvent(app);

  expect(phone.calendarEvents.size).toBe(1);
});

test('an appointment that moves across a DST change offers an update to the right instant', async () => {
  const scenario = await startWithEvent();
  const { app, phone } = scenario;
  await changeAppointment(scenario, { startsAt: NEW_START });
  expect(getOfferedChange(app)).toBe('moved');

  await syncEvent(app);

  expect([...phone.calendarEvents.values()]).toMatchObject([{ startsAt: new Date(NEW_START) }]);
  expect(getOfferedChange(app)).toBeNull();
});

test('a cancelled appointment offers to remove its event', async () => {
  const scenario = await startWithEvent();
  await changeAppointment(scenario, { state: 'cancelled' });
  expect(getOfferedChange(scenario.app)).toBe('cancelled');

  await syncEvent(scenario.app);

  expect(scenario.phone.calendarEvents.size).toBe(0);
});

describe('the event was deleted in the calendar app', () => {
  test('adding the appointment creates it again', async () => {
    const { app, phone } = await startWithEvent();
    phone.calendarEvents.clear();

    expect(await syncEvent(app)).toBe('added');
  });

  test('removing it after a cancellation succeeds', async () => {
    const scenario = await startWithEvent();
    scenario.phone.calendarEvents.clear();
    await changeAppointment(scenario, { state: 'cancelled' });

    expect(await syncEvent(scenario.app)).toBe('removed');
  });
});

test.each([
  ['readOnly', 'noCalendar'],
  ['denied', 'denied'],
] as const)('with %s calendar access the result is %s, and no event id is stored', async (access, result) => {
  const { app, phone } = await startSignedIn();
  phone.calendarAccess = access;

  expect(await syncEvent(app)).toBe(result);
  expect(app.client.localState.calendarLinks.listEntries()).toEqual([]);
});
