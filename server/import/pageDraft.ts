import { LIMITS } from '@domain/limits';
import type { ImportResult } from '@domain/recipes/responses';
import type { RecipeDraft } from '@domain/recipes/schemas';
import { HttpError } from '../http/errors';
import type { readRecipePage } from './readPage';

const ASSUMED_SERVINGS = 4;

/** Never cuts a surrogate pair in half. */
function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}

/** Splits `text` into steps within the length limit, at sentence ends if it has any. */
function splitLongStep(text: string): string[] {
  if (text.length <= LIMITS.stepLength) {
    return [text];
  }
  const head = truncateText(text, LIMITS.stepLength);
  const endIndex = head.lastIndexOf('. ') + 1 || head.length;
  return [
    head.slice(0, endIndex),
    ...splitLongStep(text.slice(endIndex).trim()),
  ];
}

function discardAboveLimit(value: number | null, limit: number): number | null {
  return value !== null && value <= limit ? value : null;
}

/** Fits `page` to the recipe limits. A line is never cut: it may name an allergen. */
export function buildPageDraft(
  page: ReturnType<typeof readRecipePage>,
  sourceUrl: string,
): { draft: RecipeDraft; missingFields: ImportResult['missingFields'] } {
  const steps = page.steps.flatMap(splitLongStep);
  if (page.lines.length > LIMITS.lineCount || steps.length > LIMITS.stepCount) {
    throw new HttpError(
      'import_too_large',
      `The recipe has more than ${LIMITS.lineCount} lines or ${LIMITS.stepCount} steps`,
    );
  }
  const stated = {
    servings: discardAboveLimit(page.servings, LIMITS.recipeServings),
    prepMinutes: discardAboveLimit(page.prepMinutes, LIMITS.prepMinutes),
  };
  return {
    draft: {
      title: truncateText(page.title, LIMITS.titleLength),
      description: truncateText(page.description, LIMITS.descriptionLength),
      imageUrl: null,
      sourceUrl,
      prepMinutes: stated.prepMinutes ?? 0,
      servings: stated.servings ?? ASSUMED_SERVINGS,
      ingredients: page.lines.map(text => ({ text })),
      steps: steps.map(text => ({ text })),
      tags: [],
    },
    missingFields: (['servings', 'prepMinutes'] as const).filter(
      field => stated[field] === null,
    ),
  };
}
