import {
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type Ref,
} from 'react';
import {
  Animated,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type ScrollView,
} from 'react-native';
import { DAY_INDEXES, findAtSlot } from '@domain/plans/slots';
import type { SlotAddress } from '@domain/plans/types';
import { ScrollBody } from '@/components/layout';
import { RecipeRow } from '@/components/recipe/RecipeRow';
import { useMealDrag } from '@/hooks/useMealDrag';
import { formatSlot } from '@/i18n/formatDate';
import { createStylesHook, elevation, radius, spacing } from '@/theme';
import { DayCard, type WeekContent } from './DayCard';

export interface WeekViewHandle {
  scrollToDay(day: number): void;
}

interface WeekViewProps extends WeekContent {
  ref?: Ref<WeekViewHandle>;
  todayIndex?: number;
  /** The day that is at the top when the view opens. */
  initialDay?: number;
  /** Without it, the week is read-only. */
  onMove?: (source: SlotAddress, target: SlotAddress) => void;
  onTopDayChange?: (day: number) => void;
}

/** Seven days of three slots. `children` scroll above Monday. */
export function WeekView({
  ref,
  todayIndex,
  initialDay,
  onMove,
  onTopDayChange,
  children,
  ...content
}: PropsWithChildren<WeekViewProps>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const dayTops = useRef<number[]>([]).current;
  const requestedDayRef = useRef(0);
  const drag = useMealDrag({ scrollRef, scrollOffsetRef, onMove });
  const draggedMeal = drag.source && findAtSlot(content.meals, drag.source);

  function scrollToDay(day: number) {
    requestedDayRef.current = day;
    scrollRef.current?.scrollTo({
      y: (dayTops[day] ?? 0) - spacing.sm,
      animated: false,
    });
    onTopDayChange?.(day);
  }
  useImperativeHandle(ref, () => ({ scrollToDay }));

  function handleDayLayout(day: number, top: number) {
    const isFirstLayout = dayTops[day] === undefined;
    dayTops[day] = top;
    if (isFirstLayout && day === initialDay) {
      scrollToDay(day);
    } else if (isFirstLayout && initialDay === undefined) {
      onTopDayChange?.(0);
    }
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    const offset = contentOffset.y;
    scrollOffsetRef.current = offset;
    // The last days cannot reach the top, so at the end a requested day stays selected.
    if (offset + layoutMeasurement.height < contentSize.height - 1) {
      requestedDayRef.current = 0;
    }
    const passedDayCount = dayTops.filter(
      top => top <= offset + spacing.xxl,
    ).length;
    onTopDayChange?.(Math.max(requestedDayRef.current, passedDayCount - 1));
  }

  return (
    <View ref={drag.viewportRef} collapsable={false} style={styles.viewport}>
      <ScrollBody
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={event => handleScroll(event.nativeEvent)}
        contentContainerStyle={styles.days}>
        {children}
        {DAY_INDEXES.map(day => (
          <View
            key={day}
            onLayout={event =>
              handleDayLayout(day, event.nativeEvent.layout.y)
            }>
            <DayCard
              day={day}
              isToday={day === todayIndex}
              drag={drag}
              {...content}
            />
          </View>
        ))}
      </ScrollBody>
      {draggedMeal && (
        <Animated.View
          aria-hidden
          style={[
            styles.ghost,
            { transform: [{ translateY: drag.ghostTop }] },
          ]}>
          <RecipeRow
            recipe={draggedMeal.recipe}
            detail={formatSlot(drag.target ?? draggedMeal)}
          />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    viewport: { flex: 1 },
    days: { gap: spacing.md },
    ghost: {
      ...elevation.floating,
      position: 'absolute',
      pointerEvents: 'none',
      top: -spacing.xxl,
      left: spacing.xxl + spacing.xl,
      right: spacing.lg,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
  }),
);
