import type { ZodError } from 'zod/v3';

/** A list with one wrong field repeats the same issue for every item. */
const MAX_ISSUE_COUNT = 3;

export function formatIssues(error: ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ');
}
