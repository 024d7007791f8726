import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Animated, type ScrollView, type View } from 'react-native';
import { isSameSlot } from '@domain/plans/slots';
import type { SlotAddress } from '@domain/plans/types';
import { useRuntime } from './useRuntime';

const EDGE_HEIGHT = 64;
const SCROLL_STEP = 12;
const SCROLL_INTERVAL_MS = 16;

interface MealDragOptions {
  scrollRef: RefObject<ScrollView | null>;
  scrollOffsetRef: RefObject<number>;
  onMove: ((source: SlotAddress, target: SlotAddress) => void) | undefined;
}

export type MealDrag = ReturnType<typeof useMealDrag>;

/** Tracks a dragged meal and the slot beneath it, and scrolls at the edges. */
export function useMealDrag({
  scrollRef,
  scrollOffsetRef,
  onMove,
}: MealDragOptions) {
  const { device } = useRuntime();
  const viewportRef = useRef<View>(null);
  const [slotViews] = useState(() => new Map<SlotAddress, View | null>());
  const [ghostTop] = useState(() => new Animated.Value(0));
  const [source, setSource] = useState<SlotAddress | null>(null);
  const [target, setTarget] = useState<SlotAddress | null>(null);
  // Page coordinates. Slot bounds are those at scroll offset 0.
  const geometry = useRef({
    pointerY: 0,
    viewport: { top: 0, bottom: Infinity },
    slots: [] as { address: SlotAddress; top: number; bottom: number }[],
  }).current;

  function findTarget(): SlotAddress | null {
    const y = geometry.pointerY + scrollOffsetRef.current;
    return (
      geometry.slots.find(({ top, bottom }) => y >= top && y < bottom)
        ?.address ?? null
    );
  }

  function moveDrag(pointerY: number) {
    geometry.pointerY = pointerY;
    ghostTop.setValue(pointerY - geometry.viewport.top);
    setTarget(findTarget());
  }

  function startDrag(address: SlotAddress, pointerY: number) {
    geometry.slots = [];
    slotViews.forEach((view, slotAddress) =>
      view?.measure((_x, _y, _width, height, _pageX, pageY) => {
        const top = pageY + scrollOffsetRef.current;
        geometry.slots.push({
          address: slotAddress,
          top,
          bottom: top + height,
        });
      }),
    );
    viewportRef.current?.measure((_x, _y, _width, height, _pageX, top) => {
      geometry.viewport = { top, bottom: top + height };
      moveDrag(pointerY);
    });
    device.setDragActive?.(true);
    setSource(address);
  }

  function endDrag(address: SlotAddress, isCancelled: boolean) {
    const dropTarget = findTarget();
    device.setDragActive?.(false);
    setSource(null);
    setTarget(null);
    if (!isCancelled && dropTarget && !isSameSlot(address, dropTarget)) {
      onMove?.(address, dropTarget);
    }
  }

  const scrollAtEdge = useEffectEvent(() => {
    const { pointerY, viewport } = geometry;
    const direction =
      Number(pointerY > viewport.bottom - EDGE_HEIGHT) -
      Number(pointerY < viewport.top + EDGE_HEIGHT);
    if (direction !== 0) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, scrollOffsetRef.current + direction * SCROLL_STEP),
        animated: false,
      });
      setTarget(findTarget());
    }
  });

  useEffect(() => {
    if (source) {
      const interval = setInterval(scrollAtEdge, SCROLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [source]);

  return {
    isEnabled: onMove !== undefined,
    source,
    target,
    ghostTop,
    viewportRef,
    slotViews,
    startDrag,
    moveDrag,
    endDrag,
  };
}
