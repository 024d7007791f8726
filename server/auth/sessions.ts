import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, inArray, ne, sql } from 'drizzle-orm';
import type { TokenPair } from '@domain/account/types';
import type { Database } from '../db/connection';
import { refreshTokens, sessions } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import type { AccessTokens } from './accessTokens';

const SESSION_IDLE_DAYS = 180;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function getSessionExpiry(): string {
  return addDays(new Date(), SESSION_IDLE_DAYS).toISOString();
}

function isSessionOfToken(db: Database, hash: string) {
  return inArray(
    sessions.id,
    db
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, hash)),
  );
}

async function issueTokens(
  db: Database,
  accessTokens: AccessTokens,
  sessionId: string,
  parentHash: string | null,
): Promise<TokenPair> {
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insert(refreshTokens)
    .values({ hash: hashToken(refreshToken), sessionId, parentHash });
  return { accessToken: await accessTokens.sign(sessionId), refreshToken };
}

export function createSession(
  { db, accessTokens }: Services,
  uid: string,
): Promise<TokenPair> {
  return db.transaction(async transaction => {
    const id = randomUUID();
    await transaction
      .insert(sessions)
      .values({ id, uid, expiresAt: getSessionExpiry() });
    return issueTokens(transaction, accessTokens, id, null);
  });
}

/**
 * A refresh token stays valid until one of its successors is first used, so a
 * lost response does not end the session.
 */
export function rotateTokens(
  { db, accessTokens }: Services,
  refreshToken: string,
): Promise<TokenPair> {
  const hash = hashToken(refreshToken);
  return db.transaction(async transaction => {
    const [session] = await transaction
      .update(sessions)
      .set({ expiresAt: getSessionExpiry() })
      .where(
        and(
          isSessionOfToken(transaction, hash),
          gt(sessions.expiresAt, getCurrentTimestamp()),
        ),
      )
      .returning({ id: sessions.id });
    // A concurrent rotation may have revoked the token during the lock wait.
    const tokenCount = await transaction.$count(
      refreshTokens,
      eq(refreshTokens.hash, hash),
    );
    if (!session || tokenCount === 0) {
      throw new HttpError(
        'unauthenticated',
        'refreshToken is invalid or expired',
      );
    }
    await transaction
      .delete(refreshTokens)
      .where(
        and(
          eq(refreshTokens.sessionId, session.id),
          ne(refreshTokens.hash, hash),
          sql`${refreshTokens.parentHash} is distinct from ${hash}`,
        ),
      );
    return issueTokens(transaction, accessTokens, session.id, hash);
  });
}

export async function endSession(
  db: Database,
  refreshToken: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(isSessionOfToken(db, hashToken(refreshToken)));
}

export async function endAllSessions(
  db: Database,
  uid: string,
  keptSessionId?: string,
): Promise<void> {
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.uid, uid),
        keptSessionId ? ne(sessions.id, keptSessionId) : undefined,
      ),
    );
}
