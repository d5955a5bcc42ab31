type Query = Record<string, string | undefined>;

function appendQuery(path: string, query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export const ROUTES = {
  welcome: '/welcome',
  signIn: '/sign-in',
  help: '/help',
  accessibility: '/accessibility',
  feedback: '/feedback',
  overview: '/overview',
  appointments: '/appointments',
  proposals: '/proposals',
  applications: '/applications',
  duties: '/do-next',
  unsent: '/not-sent',
  notificationSettings: '/notification-settings',
  mailboxes: (mailbox?: string): string => appendQuery('/mailboxes', { mailbox }),
  documents: (area?: 'requests' | 'submitted' | 'decisions'): string => appendQuery('/documents', { area }),
  thread: (id: string): string => `/mailboxes/${encodeURIComponent(id)}`,
  appointment: (id: string): string => `/appointments/${encodeURIComponent(id)}`,
  cannotAttend: (id: string, reason?: string): string =>
    appendQuery(`/cannot-attend/${encodeURIComponent(id)}`, { reason }),
  proposal: (id: string): string => `/proposals/${encodeURIComponent(id)}`,
  answerProposal: (id: string): string => `/answer-proposal/${encodeURIComponent(id)}`,
  application: (id: string): string => `/applications/${encodeURIComponent(id)}`,
  receipt: (id: string): string => `/receipt/${encodeURIComponent(id)}`,
  officialFile: (id: string): string => `/official-files/${encodeURIComponent(id)}`,
  file: (id: string, name: string): string => appendQuery(`/files/${encodeURIComponent(id)}`, { name }),
  compose: (query: { entryId?: string; reference?: string; mailbox?: string } = {}): string =>
    appendQuery('/compose', query),
  upload: (
    query: { entryId?: string; requestId?: string; applicationId?: string; source?: 'camera' } = {},
  ): string => appendQuery('/upload', query),
  reportChange: (query: { entryId?: string; sickSince?: string } = {}): string =>
    appendQuery('/report-change', query),
  noNoteYet: (sickSince: string): string => appendQuery('/no-note-yet', { sickSince }),
};
