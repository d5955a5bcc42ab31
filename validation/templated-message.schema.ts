import { z } from 'zod/v3';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { createChoice, createMessage, createOptionalText } from './text.schema';

/** Every answer but the first is a reason for not applying. */
export const PROPOSAL_ANSWERS = ['applied', 'distance', 'skills', 'health', 'filled', 'other'] as const;
export type ProposalAnswer = (typeof PROPOSAL_ANSWERS)[number];

export const ABSENCE_REASONS = ['ill', 'interview', 'work', 'other'] as const;
export type AbsenceReason = (typeof ABSENCE_REASONS)[number];

export type TemplatedMessageValues = { choice: string; note: string };

export function createTemplatedMessageSchema<Choice extends string>(
  choices: readonly [Choice, ...Choice[]],
): z.ZodType<TemplatedMessageValues> {
  return z
    .object({
      choice: createChoice<string>(choices, 'validation.choice'),
      note: createOptionalText(MAX_NOTE_LENGTH),
    })
    .refine(({ choice, note }) => choice !== 'other' || note !== '', {
      path: ['note'],
      ...createMessage('validation.reason'),
    });
}
