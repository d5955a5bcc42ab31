import type { PushRegistration } from '@/types/push.type';
import type { HttpClient } from './lib/http-client';

export function savePushRegistration(http: HttpClient, body: PushRegistration): Promise<void> {
  return http.requestNoContent({ method: 'PUT', path: '/push-registration', body });
}
