import type { Agency, LocalizedText } from '@/types/agency.type';
import { MAILBOXES } from '@/types/mail.type';

const TEMPLATE_MAILBOXES = [
  ['proposalAnswer', 'placement'],
  ['appointment', 'placement'],
  ['sickness', 'benefits'],
  ['receiptQuestion', 'benefits'],
] as const;
const STATEMENT_SECTIONS = [
  'nonAccessibleContent',
  'preparationMethod',
  'feedbackContact',
  'enforcementProcedure',
] as const;

function findUnpinnedBackend({ backendUrl, pinnedHosts }: Agency): string[] {
  const { hostname } = new URL(backendUrl);
  return hostname in pinnedHosts ? [] : [`pinnedHosts: must hold "${hostname}", the host of backendUrl`];
}

function findReversedHours({ hotline }: Agency): string[] {
  return hotline.hours.flatMap(({ opens, closes }, index) =>
    opens < closes ? [] : [`hotline.hours.${index}.closes: must be later than opens ("${opens}")`],
  );
}

function findUnknownTemplateTopics({ topics, templateTopics }: Agency): string[] {
  return TEMPLATE_MAILBOXES.flatMap(([template, mailbox]) => {
    const topicId = templateTopics[template];
    const isKnown = topics[mailbox].some(({ id }) => id === topicId);
    return isKnown ? [] : [`templateTopics.${template}: "${topicId}" is not an id in topics.${mailbox}`];
  });
}

function listLocalizedTexts({
  agencyName,
  topics,
  accessibility,
}: Agency): { field: string; text: LocalizedText }[] {
  return [
    { field: 'agencyName', text: agencyName },
    ...MAILBOXES.flatMap((mailbox) =>
      topics[mailbox].map(({ label }, index) => ({ field: `topics.${mailbox}.${index}.label`, text: label })),
    ),
    ...STATEMENT_SECTIONS.map((section) => ({
      field: `accessibility.${section}`,
      text: accessibility[section],
    })),
  ];
}

function findMissingFallbackTexts(agency: Agency): string[] {
  return listLocalizedTexts(agency)
    .filter(({ text }) => !text[agency.workingLanguage])
    .map(({ field }) => `${field}.${agency.workingLanguage}: is required, because it is the workingLanguage`);
}

/** Returns one "field: message" line for each violated rule between fields. */
export function findConflicts(agency: Agency): string[] {
  return [
    ...findUnpinnedBackend(agency),
    ...findReversedHours(agency),
    ...findUnknownTemplateTopics(agency),
    ...findMissingFallbackTexts(agency),
  ];
}
