import { sql } from 'drizzle-orm';
import { createAccountRoutes } from './account/routes';
import { createArticleRoutes } from './articles/routes';
import { createAuthentication } from './auth/authentication';
import { createPasswordRoutes } from './auth/passwordRoutes';
import { createAuthRoutes } from './auth/routes';
import { createEditorRoutes } from './editor/routes';
import { createErrorHandler, HttpError } from './http/errors';
import {
  createRequestLogger,
  limitBodySize,
  setApiHeaders,
} from './http/middleware';
import { createRouter } from './http/router';
import { createImportRoutes } from './import/routes';
import { createIngredientRoutes } from './ingredients/routes';
import { createPictureRoutes } from './pictures/routes';
import { createPlanRoutes } from './plans/routes';
import { createSwapRoutes } from './plans/swapRoutes';
import { createThemedPlanRoutes } from './plans/themedRoutes';
import { createRecipeRoutes } from './recipes/routes';
import { createSavedRoutes } from './saved/routes';
import type { Services } from './services';
import { createShoppingRoutes } from './shopping/routes';
import { createTicketRoutes } from './support/routes';
import { createSyncRoutes } from './sync/routes';

export function createApp(services: Services) {
  return createRouter()
    .use(createRequestLogger(services.logger))
    .use(setApiHeaders)
    .use(limitBodySize)
    .use(createAuthentication(services))
    .get('/health', async context => {
      await services.db.execute(sql`select 1`);
      return context.json({ status: 'ok' });
    })
    .route('/', createAccountRoutes(services))
    .route('/articles', createArticleRoutes(services))
    .route('/auth', createAuthRoutes(services))
    .route('/auth', createPasswordRoutes(services))
    .route('/editor', createEditorRoutes(services))
    .route('/ingredients', createIngredientRoutes(services))
    .route('/pictures', createPictureRoutes(services))
    .route('/recipes', createImportRoutes(services))
    .route('/recipes', createRecipeRoutes(services))
    .route('/saved-recipes', createSavedRoutes(services))
    .route('/shopping-items', createShoppingRoutes(services))
    .route('/sync', createSyncRoutes(services))
    .route('/themed-plans', createThemedPlanRoutes(services))
    .route('/tickets', createTicketRoutes(services))
    .route('/week-plans', createPlanRoutes(services))
    .route('/week-plans', createSwapRoutes(services))
    .notFound(() => {
      throw new HttpError('not_found', 'No route matches this method and path');
    })
    .onError(createErrorHandler(services.logger));
}
