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

export const PAGE_SIZE = 50;
export const OVERVIEW_ITEM_COUNT = 3;
export const PAST_APPOINTMENT_DAYS = 90;

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
export const TRANSFER_STALL_TIMEOUT_MS = 60 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;
export const OUTBOX_EXPIRY_MS = 24 * HOUR_MS;
export const LOCK_TIMEOUT_MS = 15 * MINUTE_MS;
export const PDF_LINK_LIFETIME_MS = 5 * MINUTE_MS;
