import type { Aisle } from '../ingredients/aisles';
import {
  EMPTY_NUTRIENT_RANGE,
  type NutrientRange,
} from '../nutrition/nutrientRange';
import type { Diet } from '../recipes/diet';

export const ROLES = ['member', 'editor', 'support'] as const;
export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export const TRIAL_DAYS = 14;

export type Role = (typeof ROLES)[number];
export type BillingPeriod = (typeof BILLING_PERIODS)[number];
export type EntitlementPeriod = BillingPeriod | 'trial';

export interface Entitlement {
  active: boolean;
  period: EntitlementPeriod | null;
  expiresAt: string | null;
}

export interface Preferences {
  diet: Diet;
  excludedIngredientIds: string[];
  householdSize: number;
  nutrientDefaults: NutrientRange;
}

export const DEFAULT_PREFERENCES: Preferences = {
  diet: 'vegetarian',
  excludedIngredientIds: [],
  householdSize: 2,
  nutrientDefaults: EMPTY_NUTRIENT_RANGE,
};

export interface Profile extends Preferences {
  uid: string;
  email: string;
  role: Role;
  tier: 'standard' | 'plus';
  trialUsed: boolean;
  /** The order of the user's shop. Aisles that it omits follow in the default order. */
  aisleOrder: Aisle[];
  entitlement: Entitlement;
  createdAt: string;
  updatedAt: string;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

export interface SignInResult extends TokenPair {
  profile: Profile;
}
