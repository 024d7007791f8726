import { editorQuerySchema, versionSchema } from '@domain/editor/schemas';
import { recipeDraftSchema, searchQuerySchema } from '@domain/recipes/schemas';
import { matchesQuery } from '@domain/text/matchesQuery';
import { requireRole } from '../auth/authentication';
import { requireFound } from '../http/errors';
import { parseBody, parseIdParameter, parseQuery } from '../http/input';
import { slicePage } from '../http/pagination';
import { createRouter, type RequestContext } from '../http/router';
import { handleUpload } from '../pictures/routes';
import { buildSearchPage } from '../recipes/searchPage';
import type { Services } from '../services';
import { articleResource } from './articleResource';
import { ingredientResource } from './ingredientResource';
import { listDocuments } from './listDocuments';
import { buildRecipePreview, recipeResource } from './recipeResource';
import { readRecipeUsage } from './recipeUsage';
import type { EditorResource } from './resource';
import { themedPlanResource } from './themedPlanResource';
import {
  archiveDocument,
  discardDraft,
  findDocument,
  publishDraft,
  saveDraft,
  type EditTarget,
} from './workflow';

function createResourceRoutes(
  { db, getCatalogue }: Services,
  resource: EditorResource,
) {
  const saveSchema = versionSchema.shape({ draft: resource.draftSchema });

  async function getTarget(context: RequestContext): Promise<EditTarget> {
    const id = parseIdParameter(context);
    return { db, resource, id, catalogue: await getCatalogue() };
  }

  function createActionHandler(action: typeof publishDraft) {
    return async (context: RequestContext) => {
      const target = await getTarget(context);
      await action(target, (await parseBody(context, versionSchema)).version);
      return context.json(await findDocument(target));
    };
  }

  const router = createRouter()
    .get('/', async context => {
      const { q, status, ...page } = parseQuery(context, editorQuerySchema);
      const items = (await listDocuments(db, resource)).filter(
        item =>
          (!status || item.status === status) &&
          (!q ||
            [item.title, ...item.aliases].some(name => matchesQuery(name, q))),
      );
      return context.json(slicePage(items, page));
    })
    .get('/:id', async context => {
      const document = await findDocument(await getTarget(context));
      return context.json(requireFound(document, 'record'));
    })
    .put('/:id', async context => {
      const target = await getTarget(context);
      const { version, draft } = await parseBody(context, saveSchema);
      await saveDraft(target, version, draft);
      return context.json(await findDocument(target));
    })
    .post('/:id/publish', createActionHandler(publishDraft))
    .post('/:id/discard', createActionHandler(discardDraft));
  if (resource.archive) {
    router.post('/:id/archive', createActionHandler(archiveDocument));
  }
  return router;
}

export function createEditorRoutes(services: Services) {
  const { db, getCatalogue } = services;
  return (
    createRouter()
      .use(requireRole('editor'))
      .post('/pictures', context => handleUpload(context, db, null))
      .post('/recipes/preview', async context => {
        const draft = await parseBody(context, recipeDraftSchema);
        return context.json(buildRecipePreview(draft, await getCatalogue()));
      })
      // Without the profile, so that an editor's own exclusions hide nothing.
      .get('/catalogue', async context =>
        context.json(
          buildSearchPage(
            await getCatalogue(),
            undefined,
            parseQuery(context, searchQuerySchema),
          ),
        ),
      )
      .get('/recipes/:id/usage', async context =>
        context.json(await readRecipeUsage(db, parseIdParameter(context))),
      )
      .route('/recipes', createResourceRoutes(services, recipeResource))
      .route('/articles', createResourceRoutes(services, articleResource))
      .route(
        '/themed-plans',
        createResourceRoutes(services, themedPlanResource),
      )
      .route('/ingredients', createResourceRoutes(services, ingredientResource))
  );
}
