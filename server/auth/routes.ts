import {
  refreshSchema,
  registrationSchema,
  signInSchema,
} from '@domain/account/schemas';
import type { SignInResult } from '@domain/account/types';
import {
  findProfileRowByEmail,
  insertProfile,
  toProfile,
  type ProfileRow,
} from '../account/profiles';
import { resolvePreferences } from '../catalogue/viewerFilters';
import { HttpError } from '../http/errors';
import { parseBody } from '../http/input';
import { createRouter } from '../http/router';
import type { Services } from '../services';
import { verifyPassword } from './passwords';
import { createSession, endSession, rotateTokens } from './sessions';

export function createAuthRoutes(services: Services) {
  const { db, rateLimiter, getCatalogue } = services;

  async function signIn(row: ProfileRow): Promise<SignInResult> {
    const tokens = await createSession(services, row.uid);
    // A password change since `row` was read could not end this session.
    const current = await findProfileRowByEmail(db, row.email ?? '');
    if (current?.passwordHash !== row.passwordHash) {
      await endSession(db, tokens.refreshToken);
      throw new HttpError('invalid_credentials', 'password has just changed');
    }
    return { ...tokens, profile: toProfile(row) };
  }

  return createRouter()
    .post('/register', async context => {
      const { preferences, ...credentials } = await parseBody(
        context,
        registrationSchema,
      );
      await rateLimiter.consume(context, 'registrationPerIp');
      const row = await insertProfile(
        db,
        credentials,
        resolvePreferences(await getCatalogue(), preferences),
      );
      if (!row) {
        throw new HttpError('email_taken', 'email is already registered');
      }
      return context.json(await signIn(row), 201);
    })
    .post('/login', async context => {
      const { email, password } = await parseBody(context, signInSchema);
      await rateLimiter.consume(context, 'signInPerIp');
      await rateLimiter.consume(context, 'signInPerAccount', email);
      const row = await findProfileRowByEmail(db, email);
      const isMatch = await verifyPassword(row?.passwordHash, password);
      if (!row || !isMatch) {
        throw new HttpError(
          'invalid_credentials',
          'email or password is wrong',
        );
      }
      await rateLimiter.reset('signInPerAccount', email);
      return context.json(await signIn(row));
    })
    .post('/refresh', async context => {
      const { refreshToken } = await parseBody(context, refreshSchema);
      return context.json(await rotateTokens(services, refreshToken));
    })
    .post('/logout', async context => {
      const { refreshToken } = await parseBody(context, refreshSchema);
      await endSession(db, refreshToken);
      return context.body(null, 204);
    });
}
