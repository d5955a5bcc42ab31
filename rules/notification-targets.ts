import { ROUTES } from '@/constants/routes';
import type { ListName } from '@/types/overview.type';
import type { PushType } from '@/types/push.type';

export type TargetType = PushType | 'unsent' | 'sickNote';

export interface NotificationTarget {
  route: string;
  /** The lists that the notification makes stale. */
  staleLists: ListName[];
}

/** An unknown `type` leads to the Overview. */
export function resolveNotificationTarget(type: string, id: string): NotificationTarget {
  const targets: Record<TargetType, NotificationTarget> = {
    message: { route: ROUTES.thread(id), staleLists: ['threads'] },
    appointment: { route: ROUTES.appointment(id), staleLists: ['appointments'] },
    proposal: { route: ROUTES.proposal(id), staleLists: ['proposals'] },
    application: { route: ROUTES.application(id), staleLists: ['applications', 'uploadRequests'] },
    uploadRequest: { route: ROUTES.upload({ requestId: id }), staleLists: ['uploadRequests'] },
    officialFile: { route: ROUTES.officialFile(id), staleLists: ['officialFiles'] },
    unsent: { route: ROUTES.unsent, staleLists: [] },
    sickNote: { route: ROUTES.reportChange({ sickSince: id }), staleLists: [] },
  };
  return new Map(Object.entries(targets)).get(type) ?? { route: ROUTES.overview, staleLists: [] };
}
