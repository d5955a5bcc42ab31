import type { Feedback } from '@/types/feedback.type';
import type { HttpClient } from './lib/http-client';

/** The OS defaults would reveal the OS version and the user's languages. */
const NEUTRAL_HEADERS = { 'User-Agent': 'Workline', 'Accept-Language': '*' };

export function createFeedback(
  anonymousHttp: HttpClient,
  body: Feedback,
  idempotencyKey: string,
): Promise<void> {
  return anonymousHttp.requestNoContent({
    method: 'POST',
    path: '/feedback',
    body,
    idempotencyKey,
    headers: NEUTRAL_HEADERS,
  });
}
