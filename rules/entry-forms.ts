import { ROUTES } from '@/constants/routes';
import type { OutboxEntry, PayloadOf } from '@/types/outbox.type';

/** The value of the upload form's Matter field. */
export function getMatterValue({
  matterType,
  matterId,
}: Pick<PayloadOf<'submission'>, 'matterType' | 'matterId'>): string {
  return matterId ? `${matterType}:${matterId}` : matterType;
}

/** Returns the form that edits `entry` and the values that it starts with. */
export function getEditForm({ id: entryId, payload }: OutboxEntry): {
  route: string;
  values: Record<string, string>;
} {
  switch (payload.kind) {
    case 'newThread':
    case 'reply': {
      const { mailbox, topic, subject, body } = payload;
      return { route: ROUTES.compose({ entryId }), values: { mailbox, topic, subject, body } };
    }
    case 'submission':
      return { route: ROUTES.upload({ entryId }), values: { matter: getMatterValue(payload) } };
    case 'changeReport': {
      const { type, effectiveDate, note } = payload;
      return { route: ROUTES.reportChange({ entryId }), values: { type, effectiveDate, note } };
    }
    case 'feedback':
      throw new Error(`Feedback entry ${entryId} is not editable.`);
  }
}
