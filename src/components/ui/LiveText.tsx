import { useEffect, useRef, type ComponentProps } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from './AppText';

type LiveTextProps = ComponentProps<typeof AppText> & {
  children: string | number;
};

/** Text whose changes the screen reader speaks. */
export function LiveText(props: LiveTextProps) {
  const text = String(props.children);
  const previousTextRef = useRef(text);

  useEffect(() => {
    // iOS ignores `aria-live`.
    if (Platform.OS === 'ios' && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);

  return <AppText aria-live="polite" {...props} />;
}
