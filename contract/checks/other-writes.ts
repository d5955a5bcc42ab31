import { randomBytes, randomUUID } from 'node:crypto';
import type { Feedback } from '@/types/feedback.type';
import type { PushRegistration } from '@/types/push.type';
import { assertValue, requirePrecondition, type Checker } from '../checker';
import { TEST_TEXT } from './files';
import { fetchAllItems } from './lists';

export async function checkOtherWrites(checker: Checker): Promise<void> {
  await checker.checkRule('POST /proposals/{id}/seen', 'sets seen', async () => {
    const proposals = await fetchAllItems(checker, 'GET /proposals');
    const unseenProposal = proposals.find(({ seen }) => !seen);
    const { id } = requirePrecondition(unseenProposal, 'an unseen proposal');
    await checker.callRoute('POST /proposals/{id}/seen', { id });
    assertValue('seen', (await checker.callRoute('GET /proposals/{id}', { id })).seen, true);
  });

  await checker.checkRule('PUT /push-registration', 'accepts a registration', () => {
    // With every preference off, the backend never pushes to this invalid token.
    const prefs = { appointments: false, messages: false, proposals: false, statusChanges: false };
    const body: PushRegistration = { platform: 'ios', token: randomBytes(32).toString('hex'), prefs };
    return checker.callRoute('PUT /push-registration', { body });
  });

  await checker.checkRule('POST /feedback', 'succeeds without a token, also when repeated', async () => {
    const body: Feedback = { text: TEST_TEXT, appVersion: '0.0.0', sentAt: new Date().toISOString() };
    const request = { body, idempotencyKey: randomUUID() };
    await checker.callRoute('POST /feedback', request);
    await checker.callRoute('POST /feedback', request);
  });
}
