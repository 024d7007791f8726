import path from 'node:path';
import { array, object, string, tuple } from 'yup';
import { DAYS_PER_WEEK } from '@domain/plans/types';
import type { themedPlans } from '../db/schema';
import { parseFiles, parseYaml } from './files';

type ThemedPlanRow = typeof themedPlans.$inferSelect;

const recipeIdField = string().required();

const fileSchema = object({
  title: string().required(),
  description: string().required(),
  days: array(tuple([recipeIdField, recipeIdField, recipeIdField]).required())
    .length(DAYS_PER_WEEK)
    .required(),
}).noUnknown();

function parseThemedPlan(source: string, id: string): ThemedPlanRow {
  const { title, description, days } = parseYaml(source, fileSchema);
  return {
    id,
    title,
    description,
    entries: days.flatMap(([breakfast, lunch, dinner], day) => [
      { day, slot: 'breakfast', recipeId: breakfast },
      { day, slot: 'lunch', recipeId: lunch },
      { day, slot: 'dinner', recipeId: dinner },
    ]),
    status: 'published',
  };
}

export function readThemedPlans(contentDirectory: string): ThemedPlanRow[] {
  const directory = path.join(contentDirectory, 'themed-plans');
  return parseFiles(directory, '.yaml', parseThemedPlan);
}
