import type { HttpBindings } from '@hono/node-server';
import { Hono, type Context } from 'hono';
import type { Profile } from '@domain/account/types';

export interface Session {
  id: string;
  profile: Profile;
  /** The revision of the account's synced data. */
  revision: number;
  /** Read with the session, which saves a search its own query. */
  catalogueRevision: number;
}

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: { session: Session | undefined };
}

export type RequestContext = Context<AppEnvironment>;

export function createRouter() {
  return new Hono<AppEnvironment>();
}
