import { array, string } from 'yup';
import { AISLES } from '../ingredients/aisles';
import { LIMITS } from '../limits';
import { nutrientRangeSchema } from '../nutrition/schemas';
import { DIETS } from '../recipes/diet';
import { exclusionsField, servingsField } from '../recipes/schemas';
import {
  createEnumField,
  createTextField,
  emailField,
  object,
} from '../validation/fields';

export const RESET_CODE_LENGTH = 6;

const requiredEmailField = emailField.required('Enter your e-mail address');
const passwordField = string()
  .required('Enter your password')
  .max(LIMITS.passwordLength);
const newPasswordField = passwordField
  .required('Choose a password')
  .min(LIMITS.minPasswordLength);

const preferencesPatchSchema = object({
  diet: createEnumField(DIETS),
  excludedIngredientIds: exclusionsField,
  householdSize: servingsField,
  nutrientDefaults: nutrientRangeSchema.optional().default(undefined),
});

export const profilePatchSchema = preferencesPatchSchema.shape({
  aisleOrder: array(createEnumField(AISLES).required()).max(AISLES.length),
});

export const signInSchema = object({
  email: requiredEmailField,
  password: passwordField,
});

export const newCredentialsSchema = object({
  email: requiredEmailField,
  password: newPasswordField,
});

export const registrationSchema = newCredentialsSchema.shape({
  preferences: preferencesPatchSchema,
});

export const refreshSchema = object({
  refreshToken: createTextField(200).required(),
});

export const resetRequestSchema = object({ email: requiredEmailField });

export const resetConfirmationSchema = newCredentialsSchema.shape({
  code: string()
    .transform(value =>
      typeof value === 'string' ? value.replace(/[\s-]/g, '') : value,
    )
    .required('Enter the code from the e-mail')
    .matches(
      new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
      `The code has ${RESET_CODE_LENGTH} digits`,
    ),
});

export const passwordChangeSchema = object({
  currentPassword: passwordField,
  password: newPasswordField,
});

export const purchaseSchema = object({
  receipt: createTextField(100_000).required(),
});
