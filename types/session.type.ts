import { z } from 'zod/v3';
import { MAX_CREDENTIAL_LENGTH } from '@/constants/limits';
import { idSchema, instantSchema } from './common.type';

export const signInRequestSchema = z.object({
  username: z.string().min(1).max(MAX_CREDENTIAL_LENGTH),
  password: z.string().min(1).max(MAX_CREDENTIAL_LENGTH),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1) });

export const sessionSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
  expiresAt: instantSchema,
  clientId: idSchema,
});
export type Session = z.infer<typeof sessionSchema>;
