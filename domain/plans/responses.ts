import type { Recipe } from '../recipes/types';
import type { Meal, ThemedPlan } from './types';

export interface ThemedPlanSummary extends ThemedPlan {
  thumbnailUrls: string[];
}

/** A themed plan adapted to the viewer's diet and exclusions. */
export interface ThemedPlanPreview extends ThemedPlan {
  recipes: Recipe[];
}

export interface SuggestedSwap extends Meal {
  shareBefore: number;
  shareAfter: number;
}
