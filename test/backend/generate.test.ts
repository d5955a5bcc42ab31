import { BUSY_CLIENT_PATH, setUpBackend } from './harness';

const { anonymous, callControl, signIn } = setUpBackend();
const USUAL_SIZE = { seed: 1, threadCount: 40, messageCount: 200, documentCount: 30, appointmentCount: 20 };

async function generateLists(overrides: object = {}) {
  await callControl('POST', '/generate', { ...USUAL_SIZE, ...overrides });
  const { threads, messages, documents, appointments } = await anonymous.getJson(BUSY_CLIENT_PATH);
  return { threads, messages, documents, appointments };
}

it('generates the requested counts', async () => {
  expect(Object.values(await generateLists()).map((list) => list.length)).toEqual([40, 200, 30, 20]);
});

it('derives the data from the seed', async () => {
  const lists = await generateLists({ seed: 1 });
  expect(await generateLists({ seed: 1 })).toEqual(lists);
  expect(await generateLists({ seed: 2 })).not.toEqual(lists);
});

it('fills the overview', async () => {
  await generateLists();
  const client = await signIn();
  expect(await client.getJson('/overview')).toMatchObject({
    appointments: { count: 4 },
    mailboxes: { benefits: { count: 2 }, placement: { count: 1 } },
  });
});

it('makes the long thread the newest of a 5,000-thread mailbox', async () => {
  await generateLists({ threadCount: 5000, longThreadMessageCount: 500, mailbox: 'benefits' });
  const client = await signIn();
  const { items: threads } = await client.getJson('/threads?mailbox=benefits&limit=10000');
  const { items: messages } = await client.getJson(`/threads/${threads[0].id}/messages?limit=10000`);
  expect([threads.length, messages.length]).toEqual([5000, 500]);
});
