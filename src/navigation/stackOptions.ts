import { renderScreenBoundary } from '@/components/feedback/ScreenBoundary';

/** Props that every stack navigator shares. */
export const STACK_PROPS = {
  // FlashList cannot measure itself in a detached screen.
  detachInactiveScreens: false,
  screenLayout: renderScreenBoundary,
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
};

/** Full-screen rather than an iOS card, so safe areas and the keyboard need no offset. */
export const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;
