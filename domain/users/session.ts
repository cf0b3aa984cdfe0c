import * as z from 'zod';
import { SECOND_MS } from '../dateTime';
import type { User } from './user';

/** One sign-in. Its start time also identifies it. */
export interface Session {
  uid: string;
  startedAtMs: number;
}

/** A custom token's claims stay in every ID token of its session. */
export interface SessionClaims {
  sessionStartedAtMs: number;
}

const tokenSchema = z
  .object({
    sessionStartedAtMs: z.number().optional(),
    auth_time: z.number().default(0),
  })
  .prefault({});

/** A session of version 0.1.0 has only `auth_time`, in whole seconds. */
export function parseSession(uid: string, token: unknown): Session {
  const claims = tokenSchema.parse(token);
  return {
    uid,
    startedAtMs: claims.sessionStartedAtMs ?? claims.auth_time * SECOND_MS,
  };
}

/** firestore.rules repeats this function. */
export function isSessionActive({ startedAtMs }: Session, user: User): boolean {
  const isRevoked =
    startedAtMs < user.sessionsRevokedAtMs &&
    startedAtMs !== user.exemptSessionStartedAtMs;
  const isStaffAccessRevoked =
    user.role !== 'citizen' && startedAtMs < user.staffRoleRevokedAtMs;
  return !isRevoked && !isStaffAccessRevoked;
}
