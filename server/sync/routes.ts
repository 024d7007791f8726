import { createHash } from 'node:crypto';
import { compress } from 'hono/compress';
import { recipeIdsSchema, snapshotQuerySchema } from '@domain/sync/schemas';
import { requireProfile, requireSession } from '../auth/authentication';
import { parseQuery } from '../http/input';
import { createRouter } from '../http/router';
import { findRecipes } from '../recipes/queries';
import type { Services } from '../services';
import { readSnapshot } from './snapshot';

export function createSyncRoutes({ db, getCatalogue }: Services) {
  return createRouter()
    .get('/', async context => {
      // The revision is read before the data, so a concurrent write can make
      // the snapshot newer than its version, but never older.
      const { profile, revision } = requireSession(context);
      const query = parseQuery(context, snapshotQuerySchema);
      const catalogue = await getCatalogue();
      const version = createHash('sha256')
        .update(
          [
            profile.uid,
            revision,
            catalogue.revision,
            profile.tier,
            query.weeks,
          ].join(),
        )
        .digest('base64url');
      if (query.version === version) {
        return context.body(null, 204);
      }
      const snapshot = await readSnapshot(db, catalogue, profile, query.weeks);
      return context.json({ ...snapshot, version });
    })
    .get('/recipes', compress(), async context => {
      const { uid } = requireProfile(context);
      const { ids } = parseQuery(context, recipeIdsSchema);
      return context.json({ items: await findRecipes(db, ids, uid) });
    });
}
