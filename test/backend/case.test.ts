import { DAY_MS, HOUR_MS } from '@/constants/durations';
import { TEST_LOGINS } from '@/dev/backend/test-logins';
import { getIds, setUpBackend } from './harness';

const { advanceClock, anonymous, callControl, getBackend, signIn } = setUpBackend();

async function getOverview(login = TEST_LOGINS.busy) {
  const client = await signIn(login);
  return client.getJson('/overview');
}

function createExpectedTop(...ids: string[]) {
  return { count: ids.length, items: ids.map((id) => ({ id })) };
}

describe('overview', () => {
  it("holds the busy client's current items", async () => {
    expect(await getOverview()).toMatchObject({
      appointments: createExpectedTop('appointment-office', 'appointment-phone', 'appointment-video'),
      mailboxes: {
        benefits: createExpectedTop('thread-bank', 'thread-income'),
        placement: createExpectedTop(),
      },
      proposals: createExpectedTop('proposal-warehouse'),
      applications: createExpectedTop('application-training', 'application-benefit'),
      uploadRequests: createExpectedTop('request-payslip', 'request-course'),
    });
  });

  it('holds no item for the empty client', async () => {
    const { profile, changedAt, mailboxes, ...sections } = await getOverview(TEST_LOGINS.empty);
    expect(Object.values({ ...mailboxes, ...sections })).toEqual(Array(6).fill(createExpectedTop()));
  });

  it('omits an appointment that has ended', async () => {
    advanceClock(3 * DAY_MS);
    expect(getIds((await getOverview()).appointments.items)).toEqual([
      'appointment-phone',
      'appointment-video',
    ]);
  });
});

describe('canned dates', () => {
  it('keep Berlin office hours across the start of summer time', async () => {
    expect((await getOverview()).appointments.items[0].startsAt).toBe('2027-03-29T07:00:00.000Z');
  });

  it('put no message in the future before office hours', async () => {
    advanceClock(-8 * HOUR_MS);
    await anonymous.sendRequest('POST', '/dev/reset');
    const [newestThread] = (await getOverview()).mailboxes.benefits.items;
    expect(Date.parse(newestThread.lastMessageAt)).toBeLessThan(getBackend().state.now());
  });
});

describe('appointment controls', () => {
  it('keep the duration of a moved appointment', async () => {
    const response = await callControl('PATCH', '/appointments/appointment-office', {
      startsAt: '2027-04-01T08:00:00-04:00',
    });
    expect(response.json.endsAt).toBe('2027-04-01T12:45:00.000Z');
  });

  it('read a startsAt without an offset as agency time', async () => {
    const response = await callControl('POST', '/appointments', {
      startsAt: '2027-04-01T09:00',
      kind: 'phone',
    });
    expect(response.json.startsAt).toBe('2027-04-01T07:00:00.000Z');
  });

  it.each([{ endsAt: '2027-01-01T09:00:00Z' }, { startsAt: 'tomorrow' }, { status: 'cancelled' }])(
    'answer 400 to %j',
    async (update) => {
      expect((await callControl('PATCH', '/appointments/appointment-office', update)).status).toBe(400);
    },
  );
});

describe('application control', () => {
  it('appends the new status to the history', async () => {
    const update = { status: 'decided', note: 'Approved.' };
    const response = await callControl('PATCH', '/applications/application-benefit', update);
    expect(response.json.history.at(-1)).toMatchObject(update);
  });

  it.each(['application-benefit', 'application-training'])(
    'leaves one open upload request for %s after infoRequested',
    async (id) => {
      await callControl('PATCH', `/applications/${id}`, { status: 'infoRequested' });
      const requests: { relatedApplicationId?: string }[] = (await getOverview()).uploadRequests.items;
      expect(requests.filter((request) => request.relatedApplicationId === id)).toHaveLength(1);
    },
  );
});
