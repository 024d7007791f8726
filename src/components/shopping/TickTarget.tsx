import { startTransition, useOptimistic, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { CheckMark } from '@/components/forms';
import { Touchable } from '@/components/ui';

interface TickTargetProps {
  isChecked: boolean;
  style: StyleProp<ViewStyle>;
  onChange: (isChecked: boolean) => void;
}

/** The tick is stored at once. Its mark is drawn before the list's totals update. */
export function TickTarget({
  isChecked,
  style,
  onChange,
  children,
}: PropsWithChildren<TickTargetProps>) {
  const [isShownChecked, setIsShownChecked] = useOptimistic(isChecked);

  function toggleTick() {
    startTransition(() => {
      setIsShownChecked(!isShownChecked);
      onChange(!isShownChecked);
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isShownChecked}
      onPress={toggleTick}
      style={style}>
      <CheckMark isChecked={isShownChecked} />
      {children}
    </Touchable>
  );
}
