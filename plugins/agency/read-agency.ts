import { readFileSync } from 'node:fs';
import type { ZodIssue } from 'zod/v3';
import type { Agency } from '@/types/agency.type';
import { agencySchema } from './agency-schema';
import { findConflicts } from './find-conflicts';

function readJson(filePath: string): unknown {
  try {
    // TextDecoder strips a byte order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
  } catch (error) {
    throw new Error(`Cannot read the agency configuration ${filePath} as UTF-8 JSON. ${String(error)}`);
  }
}

function formatIssue(issue: ZodIssue): string[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => `${[...issue.path, key].join('.')}: is not a known field`);
  }
  return [`${issue.path.join('.') || 'top level'}: ${issue.message}`];
}

function createValidationError(filePath: string, messages: string[]): Error {
  return new Error([`Invalid agency configuration ${filePath}:`, ...messages].join('\n  '));
}

/** Throws an error that names the invalid fields. */
export function readAgency(filePath: string): Agency {
  const result = agencySchema.safeParse(readJson(filePath));
  if (!result.success) throw createValidationError(filePath, result.error.issues.flatMap(formatIssue));
  const conflicts = findConflicts(result.data);
  if (conflicts.length > 0) throw createValidationError(filePath, conflicts);
  return result.data;
}
