import { HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';

export const MAX_CREDENTIAL_LENGTH = 128;
export const MAX_SUBJECT_LENGTH = 100;
export const MAX_BODY_LENGTH = 4000;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_RATING = 5;

export const MAX_FILE_COUNT = 5;
export const MAX_FILE_BYTES = 10_485_760;
/** Decoding a larger image can exhaust the memory of a low-end phone. */
export const MAX_SOURCE_IMAGE_BYTES = 100_000_000;
export const MAX_IMAGE_EDGE_PX = 2500;
export const JPEG_QUALITY = 0.8;
export const FILE_HEADER_BYTES = 1024;
export const MAX_PAGE_COUNT = 20;
/** Tried in order for a page of an oversized PDF. The last one still keeps 8 pt print readable. */
export const REDUCED_PAGE_SETTINGS = [
  { maxEdge: 2500, quality: 0.6 },
  { maxEdge: 2100, quality: 0.55 },
];

export const PAGE_SIZE = 50;
export const OVERVIEW_ITEM_COUNT = 3;
export const PAST_APPOINTMENT_DAYS = 90;

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const TRANSFER_STALL_TIMEOUT_MS = 60 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;
export const OUTBOX_EXPIRY_MS = 24 * HOUR_MS;
export const LOCK_TIMEOUT_MS = 15 * MINUTE_MS;
export const PDF_LINK_LIFETIME_MS = 5 * MINUTE_MS;
export const OUTBOX_POLL_INTERVAL_MS = 20 * SECOND_MS;
export const OVERVIEW_FRESH_MS = 30 * SECOND_MS;
/** Applies only when the backend does not report `changedAt`. */
export const LIST_FRESH_MS = MINUTE_MS;

export const MAX_SENT_ENTRY_COUNT = 30;
export const MAX_MARK_COUNT = 200;
export const MAX_CACHED_QUERY_COUNT = 300;
export const MAX_CACHED_PAGE_COUNT = 2;
export const PREFETCHED_THREAD_COUNT = 5;
/** iOS keeps at most 64 pending local notifications. */
export const MAX_REMINDER_COUNT = 60;
/** Older decisions and proposals are no duty: the client may have handled them on the website. */
export const RECENT_DECISION_DAYS = 14;
export const RECENT_PROPOSAL_DAYS = 30;
export const DUE_SOON_DAYS = 3;
