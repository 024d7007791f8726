import { and, eq, isNull } from 'drizzle-orm';
import { profilePatchSchema, purchaseSchema } from '@domain/account/schemas';
import { requireProfile } from '../auth/authentication';
import { endAllSessions } from '../auth/sessions';
import { resolvePreferences } from '../catalogue/viewerFilters';
import { tickets } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { HttpError } from '../http/errors';
import { parseBody } from '../http/input';
import { createRouter } from '../http/router';
import type { Services } from '../services';
import { applyPurchase, grantTrial } from './entitlements';
import { exportAccount } from './exportAccount';
import { patchProfile } from './profiles';

export function createAccountRoutes(services: Services) {
  const { db, jobs, getCatalogue, verifyPurchase } = services;
  return createRouter()
    .get('/profile', context => context.json(requireProfile(context)))
    .patch('/profile', async context => {
      const { uid } = requireProfile(context);
      const { aisleOrder, ...patch } = await parseBody(
        context,
        profilePatchSchema,
      );
      const preferences = resolvePreferences(await getCatalogue(), patch);
      return context.json(
        await patchProfile(db, uid, { ...preferences, aisleOrder }),
      );
    })
    .get('/account/entitlement', context =>
      context.json(requireProfile(context).entitlement),
    )
    .post('/account/trial', async context =>
      context.json(await grantTrial(db, requireProfile(context).uid)),
    )
    .post('/account/purchase', async context => {
      const { uid } = requireProfile(context);
      const { receipt } = await parseBody(context, purchaseSchema);
      const purchase = await verifyPurchase?.(receipt);
      if (!purchase || purchase.expiresAt <= new Date()) {
        throw new HttpError(
          'purchase_refused',
          'receipt is invalid or expired',
        );
      }
      return context.json(await applyPurchase(db, uid, purchase));
    })
    .get('/account/export', async context =>
      context.json(await exportAccount(db, requireProfile(context))),
    )
    .delete('/account', async context => {
      const { uid, email } = requireProfile(context);
      await db.transaction(async transaction => {
        await patchProfile(transaction, uid, {
          email: null,
          deletedAt: getCurrentTimestamp(),
        });
        await endAllSessions(transaction, uid);
        // Tickets that were sent from this address while signed out go too.
        await transaction
          .update(tickets)
          .set({ uid })
          .where(and(isNull(tickets.uid), eq(tickets.email, email)));
      });
      await jobs.enqueuePurge();
      return context.body(null, 204);
    });
}
