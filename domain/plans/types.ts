import type { MealSlot } from '../recipes/tags';
import type { ContentStatus, Recipe } from '../recipes/types';

export const DAYS_PER_WEEK = 7;

export interface SlotAddress {
  /** 0 is Monday. */
  day: number;
  slot: MealSlot;
}

export interface PlanEntry extends SlotAddress {
  recipeId: string;
  servings: number;
  /** A locked meal survives generating, loading and copying a plan. */
  locked: boolean;
  /** True when the meal substitutes one that broke the diet or exclusions. */
  replaced: boolean;
}

/** A slot with its resolved recipe. */
export interface Meal<MealRecipe = Recipe> extends SlotAddress {
  recipe: MealRecipe;
}

export type PlanKind = 'standard' | 'personal' | 'themed' | 'manual';

export interface WeekPlan {
  id: string;
  uid: string;
  weekStart: string;
  kind: PlanKind;
  themedPlanId: string | null;
  entries: PlanEntry[];
  generatedAt: string | null;
}

export type TemplateEntry = SlotAddress & { recipeId: string };

export interface ThemedPlan {
  id: string;
  title: string;
  description: string;
  days: number;
  entries: PlanEntry[];
  status: ContentStatus;
}
