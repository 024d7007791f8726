import { and, eq, isNull, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import type { Profile, Role } from '@domain/account/types';
import { toProfile } from '../account/profiles';
import { profiles, sessions } from '../db/schema';
import { catalogueState } from '../db/schema/catalogue';
import { HttpError } from '../http/errors';
import type { AppEnvironment, RequestContext, Session } from '../http/router';
import type { Services } from '../services';

// Clients send their access token with every request, also after it has expired.
const TOKEN_INDEPENDENT_PATHS = new Set([
  '/health',
  '/auth/register',
  '/auth/login',
  '/auth/refresh',
  '/auth/logout',
  '/auth/forgot-password',
  '/auth/reset-password',
]);

/**
 * Reads role and tier from the database on each request. An invalid token is a
 * 401 on public routes too: answering as a guest would drop the exclusions.
 */
export function createAuthentication({
  db,
  accessTokens,
}: Services): MiddlewareHandler<AppEnvironment> {
  const profileQuery = db
    .select({ profile: profiles, catalogueRevision: catalogueState.revision })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.uid, sessions.uid))
    .crossJoin(catalogueState)
    .where(
      and(eq(sessions.id, sql.placeholder('id')), isNull(profiles.deletedAt)),
    )
    .prepare('session_profile');

  return async (context, next) => {
    const header = context.req.header('authorization');
    if (header && !TOKEN_INDEPENDENT_PATHS.has(context.req.path)) {
      const id = await accessTokens.verify(header.replace(/^Bearer +/i, ''));
      const [row] = id ? await profileQuery.execute({ id }) : [];
      if (!id || !row) {
        throw new HttpError(
          'unauthenticated',
          'The access token is invalid or expired',
        );
      }
      context.set('session', {
        id,
        profile: toProfile(row.profile),
        revision: row.profile.revision,
        catalogueRevision: row.catalogueRevision,
      });
    }
    await next();
  };
}

export function findProfile(context: RequestContext): Profile | undefined {
  return context.get('session')?.profile;
}

export function requireSession(context: RequestContext): Session {
  const session = context.get('session');
  if (!session) {
    throw new HttpError('unauthenticated', 'This route needs an access token');
  }
  return session;
}

export function requireProfile(context: RequestContext): Profile {
  return requireSession(context).profile;
}

export function requireRole(role: Role): MiddlewareHandler<AppEnvironment> {
  return (context, next) => {
    if (requireProfile(context).role !== role) {
      throw new HttpError('forbidden', `This route needs the role ${role}`);
    }
    return next();
  };
}
