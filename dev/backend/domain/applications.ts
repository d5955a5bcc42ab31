import type { Application } from '@/types/application.type';
import type { BackendState } from '../state';
import { createAgencyCalendar } from './agency-time';
import { getItem, recordChange, type ClientCase } from './client-case';
import type { ApplicationUpdate } from './control-inputs';
import { emitPush } from './pushes';
import { requestUpload } from './upload-requests';

const RESPONSE_PERIOD_DAYS = 14;

export function updateApplication(
  state: BackendState,
  client: ClientCase,
  id: string,
  { status, note }: ApplicationUpdate,
): Application {
  const application = getItem(client.applications, id);
  application.status = status;
  application.history.push({ status, at: recordChange(state, client, 'applications'), note });

  const hasOpenRequest = client.uploadRequests.some(
    (request) => request.relatedApplicationId === id && request.state === 'open',
  );
  if (status === 'infoRequested' && !hasOpenRequest) {
    requestUpload(state, client, {
      title: `Documents for: ${application.type}`,
      dueDate: createAgencyCalendar(state.now()).getDate(RESPONSE_PERIOD_DAYS),
      relatedApplicationId: id,
    });
  }
  emitPush(state, client, 'application', id);
  return application;
}
