import './fakes';
import { Platform } from 'react-native';
import { notifications } from '@/native/notifications';
import { createPush, fakeNotifications } from './fakes/notifications';

const { state } = fakeNotifications;
const REMINDER = {
  identifier: 'reminder-1',
  fireAt: Date.UTC(2030, 0, 1),
  title: 'Reminder',
  body: 'You have an appointment.',
  target: { type: 'appointment', id: 'appointment-1' },
};

beforeEach(fakeNotifications.reset);

test('the permission is undetermined before the first prompt', async () => {
  expect(await notifications.getPermission()).toBe('undetermined');
});

test.each([
  ['granted', true],
  ['denied', false],
])('reports a %s prompt', async (expectedPermission, grantsOnPrompt) => {
  state.grantsOnPrompt = grantsOnPrompt;

  expect(await notifications.requestPermission()).toBe(expectedPermission);
});

test('creates a channel on Android only', async () => {
  await notifications.setChannelName('Updates');

  expect(state.channels.get('default')?.name).toBe(Platform.select({ android: 'Updates' }));
});

test('shows a notification that arrives in the foreground', async () => {
  await fakeNotifications.receive(createPush('message', '1'));

  expect([...state.presented.keys()]).toEqual(['message-1']);
});

test('schedules a notification with its time, target and channel', async () => {
  await notifications.schedule(REMINDER);

  expect(state.scheduled.get('reminder-1')).toMatchObject({
    content: { title: REMINDER.title, body: REMINDER.body, data: REMINDER.target },
    trigger: { type: 'date', timestamp: REMINDER.fireAt, channelId: 'default' },
  });
});

test('cancels one notification', async () => {
  await notifications.schedule(REMINDER);
  await notifications.schedule({ ...REMINDER, identifier: 'reminder-2' });

  await notifications.cancel('reminder-1');

  expect(await notifications.listScheduledIdentifiers()).toEqual(['reminder-2']);
});

test('dismisses only the given type', async () => {
  await fakeNotifications.receive(createPush('message', '1'));
  await fakeNotifications.receive(createPush('proposal', '1'));

  await notifications.dismissByType('message');

  expect([...state.presented.keys()]).toEqual(['proposal-1']);
});

test('clearAll removes scheduled and delivered notifications', async () => {
  await notifications.schedule(REMINDER);
  await fakeNotifications.receive(createPush('message', '1'));

  await notifications.clearAll();

  expect([...state.scheduled, ...state.presented]).toEqual([]);
});
