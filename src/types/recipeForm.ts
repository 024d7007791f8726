import type { EstimateRequest, RecipeDraft } from '@domain/recipes/schemas';

/** The recipe form as typed. Unsaved forms are stored on the device in this shape. */
export interface RecipeFormValues extends Pick<
  RecipeDraft,
  'title' | 'description' | 'source' | 'imageUrl' | 'sourceUrl' | 'tags'
> {
  servings: string;
  prepMinutes: string;
  linesText: string;
  stepsText: string;
  /** The matches that the user chose, or that the saved recipe has. */
  corrections: EstimateRequest['corrections'];
  /** The saved steps, whose timers and lines carry over to the edited steps. */
  savedSteps: RecipeDraft['steps'];
  savedLines: string[];
}
