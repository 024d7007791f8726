import { atom } from 'jotai';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export type SignInReason =
  'save' | 'plan' | 'shop' | 'register' | 'signIn' | 'expired';
export type PaywallReason =
  'saveLimit' | 'personalPlan' | 'themedPlan' | 'upgrade';

/** A question to the user. `resolve` takes true for success or consent. */
export interface Prompt<Request> {
  request: Request;
  resolve: (isAccepted: boolean) => void;
}

export const toastAtom = atom<ToastContent | null>(null);
export const confirmationAtom = atom<Prompt<Confirmation> | null>(null);
export const signInPromptAtom = atom<Prompt<SignInReason> | null>(null);
export const paywallPromptAtom = atom<Prompt<PaywallReason> | null>(null);

/** The screen beneath the open support sheet. */
export const supportContextAtom = atom<{
  screen: string;
  screenshot: string | null;
} | null>(null);

/** The unsent support message, kept while the sheet is closed. */
export const supportMessageAtom = atom('');

/** Shaking is ignored while a timer runs in Cooking mode. */
export const isTimerRunningAtom = atom(false);
