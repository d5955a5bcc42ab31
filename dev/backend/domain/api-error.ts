import type { ClientErrorStatusCode } from 'hono/utils/http-status';

/** Becomes the response `{ message, code }`. The app shows `message` to the client. */
export class ApiError extends Error {
  readonly status: ClientErrorStatusCode;
  readonly code: string;

  constructor(status: ClientErrorStatusCode, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}
