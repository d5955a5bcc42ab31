import { TEST_LOGINS, type TestLogin } from '@/dev/backend/test-logins';
import type { Payload } from '@/types/outbox.type';
import type { Scenario } from '../../support/scenario';

export const LOGINS = { A: TEST_LOGINS.busy, B: TEST_LOGINS.noConsent };

/** One tap on Send that the outbox accepted. Texts and files carry unique markers. */
export interface Item {
  entryId: string;
  owner: TestLogin;
  payload: Payload;
  /** The marker of the first text, with which every edit starts too. */
  textMarker: string;
  fileMarkers: string[];
  /** The user discarded it or confirmed a wipe. */
  isAbandoned: boolean;
  /** It has failed or was abandoned before it arrived, so later replies need not wait for it. */
  mayBeOvertaken: boolean;
  wasShownAsSent: boolean;
}

/** What the user has done and seen, recorded independently of the app's own state. */
export class Model {
  readonly items: Item[] = [];
  signedInLogin: TestLogin | undefined = LOGINS.A;
  /** Whose data the phone may hold. An interrupted account switch leaves two candidates. */
  possibleOwners = [LOGINS.A];
  hasUserEndedSession = false;
  mustBeLocked = false;
  hasFeedbackQueue = false;
  readonly deletedFileIds = new Set<string>();
  /** The highest version of each cached value that the app has shown. */
  readonly shownVersions = new Map<string, number>();
  /** How many exchanges had their response when the invariants were last checked, by kind. */
  readonly responseCounts = { refusedRefresh: 0, validOverview: 0 };
  private markerCount = 0;

  createMarker() {
    this.markerCount += 1;
    return `<${this.signedInLogin?.clientId}#${this.markerCount}>`;
  }

  recordWipeConfirmation() {
    this.hasUserEndedSession = true;
    this.shownVersions.clear();
    for (const item of this.items) item.isAbandoned = true;
  }
}

/** Finds the item's records in every client's case, so that a record under the wrong client counts too. */
export function findServerRecords({ server }: Scenario, { textMarker, fileMarkers, payload }: Item) {
  const { clients } = server.backend.state;
  const posts = clients.flatMap(({ messages, changeReports }) => [
    ...messages
      .filter(({ body }) => body.startsWith(textMarker))
      .map(({ body, attachmentIds }) => ({ text: body, documentIds: attachmentIds, referenceNo: undefined })),
    ...changeReports
      .filter(({ note }) => note.startsWith(textMarker))
      .map(({ note, documentIds, referenceNo }) => ({ text: note, documentIds, referenceNo })),
  ]);
  const uploads = clients.flatMap(({ documents }) => documents).filter(({ clientRef }) => clientRef);
  const copiesByFile = fileMarkers.map((marker) => uploads.filter(({ bytes }) => bytes.includes(marker)));
  const isSubmission = payload.kind === 'submission';
  return {
    posts,
    copiesByFile,
    documents: copiesByFile.flat(),
    isComplete: isSubmission ? copiesByFile.every((copies) => copies.length > 0) : posts.length > 0,
    isVisibleToStaff: (isSubmission ? copiesByFile.flat() : posts).length > 0,
  };
}

export function getText(payload: Payload) {
  if ('body' in payload) return payload.body;
  return 'note' in payload ? payload.note : undefined;
}

export function checkInvariant(condition: unknown, violation: string): asserts condition {
  if (!condition) throw new Error(violation);
}
