// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

/** The shared schemas' English messages serve as their own translation keys. */
export function translateValidationMessage(message: string): string {
  return i18n.t(message, {
    defaultValue: message,
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
}
