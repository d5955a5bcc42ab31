import type { OutboxEntry, Refusal } from '@/types/outbox.type';
import type { Formatter } from './formatter';
import { mayHaveArrived } from './outbox-status';
import type { Matter } from './receipts';

/** `titlesById` holds the titles of upload requests and applications. */
export function getMatterTitle({ t }: Formatter, matter: Matter, titlesById?: Map<string, string>): string {
  if (matter.kind === 'changeReport') return t(`change.types.${matter.type}`);
  const title = matter.matterTitle ?? titlesById?.get(matter.matterId ?? '');
  return title ?? t(matter.matterType === 'general' ? 'upload.generalMatter' : 'tabs.documents');
}

export function getEntryTitle(formatter: Formatter, { payload }: OutboxEntry): string {
  if (payload.kind === 'feedback') return formatter.t('feedback.title');
  return 'subject' in payload ? payload.subject : getMatterTitle(formatter, payload);
}

export function describeRefusal({ t, isolateName }: Formatter, { reason, message }: Refusal): string {
  return reason === 'refused' && message ? isolateName(message) : t(`outbox.refusals.${reason}`);
}

function describeArrival({ t }: Formatter, entry: OutboxEntry): string {
  if (!mayHaveArrived(entry)) return t('outbox.notSent');
  const isUnconfirmed = [entry, ...entry.files].some((delivery) => delivery.isUnconfirmed);
  return t(isUnconfirmed ? 'outbox.notConfirmed' : 'outbox.notComplete');
}

/** Says of a failed entry whether it can have arrived, and why it stopped. */
export function describeFailure(formatter: Formatter, entry: OutboxEntry): string {
  const { t, isolateName } = formatter;
  const causes = [
    entry.refusal && describeRefusal(formatter, entry.refusal),
    ...entry.files.map(
      ({ fileName, refusal }) =>
        refusal && `${isolateName(fileName)}: ${describeRefusal(formatter, refusal)}`,
    ),
    entry.pauseReason && t(`outbox.pauses.${entry.pauseReason}`),
  ];
  return `${describeArrival(formatter, entry)} ${causes.find(Boolean)}`;
}
