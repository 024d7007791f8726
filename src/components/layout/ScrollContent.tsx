import { createContext, useCallback, useRef, type RefObject } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme';

/** Scrolls a descendant view to the top of the enclosing scroll view. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(
  null,
);

interface ScrollContentProps extends ViewProps {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
}

/** The only child of a scroll view. It provides `ScrollToViewContext`. */
export function ScrollContent({ scrollRef, ...viewProps }: ScrollContentProps) {
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback(
    (view: View) => {
      if (contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top) =>
          scrollRef.current?.scrollTo({ y: top - spacing.xxl }),
        );
      }
    },
    [scrollRef],
  );

  return (
    <ScrollToViewContext value={scrollToView}>
      <View ref={contentRef} collapsable={false} {...viewProps} />
    </ScrollToViewContext>
  );
}
