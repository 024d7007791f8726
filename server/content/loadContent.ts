import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { and, eq, isNotNull, isNull, notInArray, or } from 'drizzle-orm';
import type { EditorKind } from '@domain/editor/types';
import type { Recipe } from '@domain/recipes/types';
import { loadIngredientCatalogue } from '../catalogue/ingredientCatalogue';
import { incrementCatalogueRevision } from '../catalogue/revisions';
import type { Database } from '../db/connection';
import {
  articles,
  catalogueState,
  editorRecords,
  ingredients,
  pictures,
  recipes,
  themedPlans,
} from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { upsertRows } from '../db/upsert';
import { getPictureUrls } from '../pictures/pictureUrls';
import { upsertRecipes } from '../recipes/queries';
import { rederiveRecipes } from '../recipes/rederiveRecipes';
import { computeContentDigest } from './digest';
import { readArticles } from './readArticles';
import { readIngredients } from './readIngredients';
import { getPicturePath, readRecipes } from './readRecipes';
import { readThemedPlans } from './readThemedPlans';

/** Separates the files to load from the records that belong to editors. */
async function excludeEdited<Item extends { id: string }>(
  db: Database,
  kind: EditorKind,
  fileItems: Item[],
) {
  const editedRows = await db
    .select({ id: editorRecords.id })
    .from(editorRecords)
    .where(
      and(
        eq(editorRecords.kind, kind),
        or(
          eq(editorRecords.isLiveEdited, true),
          isNotNull(editorRecords.draft),
        ),
      ),
    );
  const editedIds = new Set(editedRows.map(({ id }) => id));
  return {
    items: fileItems.filter(({ id }) => !editedIds.has(id)),
    /** Any other record has lost its file. */
    keptIds: [...editedIds, ...fileItems.map(({ id }) => id)],
  };
}

async function loadDocuments<
  Table extends typeof articles | typeof themedPlans,
>(
  db: Database,
  kind: EditorKind,
  table: Table,
  fileItems: (Table['$inferInsert'] & { id: string })[],
) {
  const { items, keptIds } = await excludeEdited(db, kind, fileItems);
  await upsertRows(db, table, [table.id], items);
  await db
    .update<typeof articles | typeof themedPlans>(table)
    .set({ status: 'archived' })
    .where(notInArray(table.id, keptIds));
}

async function attachPicture(db: Database, directory: string, recipe: Recipe) {
  const full = readFileSync(getPicturePath(directory, recipe.id));
  const id = createHash('sha256').update(full).digest('hex').slice(0, 24);
  await db.insert(pictures).values({ id, full }).onConflictDoNothing();
  return { ...recipe, ...getPictureUrls(id), updatedAt: getCurrentTimestamp() };
}

async function loadFood(db: Database, directory: string, revision: number) {
  const ingredientFiles = await excludeEdited(
    db,
    'ingredients',
    readIngredients(directory),
  );
  await upsertRows(db, ingredients, [ingredients.id], ingredientFiles.items);
  const ingredientCatalogue = await loadIngredientCatalogue(db);
  await rederiveRecipes(db, ingredientCatalogue, revision);

  const { items, keptIds } = await excludeEdited(
    db,
    'recipes',
    readRecipes(directory, ingredientCatalogue.table),
  );
  const illustratedRecipes: Recipe[] = [];
  for (const recipe of items) {
    illustratedRecipes.push(await attachPicture(db, directory, recipe));
  }
  await upsertRecipes(db, illustratedRecipes, revision);
  await db
    .update(recipes)
    .set({ status: 'archived', revision, updatedAt: getCurrentTimestamp() })
    .where(and(isNull(recipes.ownerUid), notInArray(recipes.id, keptIds)));
}

/** Loads `directory` into the database, unless it is unchanged since the last load. */
export async function loadContent(db: Database, directory: string) {
  const contentDigest = computeContentDigest(directory);
  const [state] = await db.select().from(catalogueState);
  if (state?.contentDigest === contentDigest) {
    return;
  }
  await db.transaction(async transaction => {
    const revision = await incrementCatalogueRevision(transaction);
    await loadFood(transaction, directory, revision);
    await loadDocuments(
      transaction,
      'articles',
      articles,
      readArticles(directory),
    );
    await loadDocuments(
      transaction,
      'themed-plans',
      themedPlans,
      readThemedPlans(directory),
    );
    await transaction
      .update(catalogueState)
      .set({ contentDigest, ingredientRevision: revision });
  });
}
