import { Platform } from 'react-native';
import type { PushChannel } from '@/ports/notifications.port';
import { resetDevice } from './fakes';
import { createPush, fakeNotifications } from './fakes/notifications';

const PUSH = createPush('message', 'thread-1');
const listener = jest.fn();
let push: PushChannel;

beforeEach(async () => {
  resetDevice();
  listener.mockClear();
  ({ push } = await import('@/native/push'));
});

describe('register', () => {
  test('returns the device token', async () => {
    fakeNotifications.state.token = 'token';

    expect(await push.register()).toEqual({ platform: Platform.OS, token: 'token' });
  });

  test('returns null without a transport', async () => {
    fakeNotifications.state.token = null;

    expect(await push.register()).toBeNull();
  });
});

describe('onReceive', () => {
  const target = { type: 'message', id: 'thread-1' };

  test.each([
    ['content.data', { content: { data: target }, trigger: { type: 'push' } }],
    [
      'the top level of an APNs payload',
      { content: { data: null }, trigger: { type: 'push', payload: target } },
    ],
    ['a local Android notification', { content: { dataString: JSON.stringify(target) }, trigger: null }],
  ])('reads the target from %s', async (_source, request) => {
    push.onReceive(listener);

    await fakeNotifications.receive({ date: 0, request: { identifier: 'id', ...request } });

    expect(listener.mock.calls).toEqual([['message', 'thread-1']]);
  });

  test('ignores a notification without a target', async () => {
    push.onReceive(listener);

    await fakeNotifications.receive({ date: 0, request: { identifier: 'id', content: {}, trigger: null } });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('onTap', () => {
  test('reports the tap that started the app', async () => {
    await fakeNotifications.tap(PUSH);

    push.onTap(listener);

    expect(listener.mock.calls).toEqual([['message', 'thread-1']]);
  });

  test('reports that tap once when it also arrives as an event', async () => {
    await fakeNotifications.tap(PUSH);
    push.onTap(listener);

    await fakeNotifications.tap(PUSH);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports a later delivery with the same identifier', async () => {
    push.onTap(listener);

    await fakeNotifications.tap(PUSH);
    await fakeNotifications.tap({ ...PUSH, date: PUSH.date + 1 });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('does not replay a handled tap to the next subscriber', async () => {
    const unsubscribe = push.onTap(jest.fn());
    await fakeNotifications.tap(PUSH);
    unsubscribe();

    push.onTap(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
