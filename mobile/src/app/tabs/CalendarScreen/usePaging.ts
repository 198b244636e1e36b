import { useRef, useState, type RefObject } from 'react';
import { Animated } from 'react-native';
import {
  useNativeGesture,
  usePanGesture,
  type NativeGesture,
  type PanGesture,
} from 'react-native-gesture-handler';

const SLOP = 16;
const SWIPE_DISTANCE = 56;

export interface Paging {
  swipe: PanGesture;
  /** The sideways scrolling of the hours, and how far that has gone. */
  scroll: NativeGesture;
  scrolledX: RefObject<number>;
  /** The same distance, for views that follow it without a render. */
  animatedX: Animated.Value;
}

/** A sideways drag turns the page, unless it was spent on scrolling the hours. */
export function usePaging(onTurn: (pages: number) => void): Paging {
  const scrolledX = useRef(0);
  const [animatedX] = useState(() => new Animated.Value(0));
  const scrolledAtTouch = useRef(0);
  const scroll = useNativeGesture();
  const swipe = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    simultaneousWith: scroll,
    onBegin() {
      scrolledAtTouch.current = scrolledX.current;
    },
    onDeactivate({ translationX, canceled }) {
      const hasScrolled =
        Math.abs(scrolledX.current - scrolledAtTouch.current) > 1;
      if (
        !canceled &&
        !hasScrolled &&
        Math.abs(translationX) > SWIPE_DISTANCE
      ) {
        onTurn(-Math.sign(translationX));
      }
    },
  });
  return { swipe, scroll, scrolledX, animatedX };
}
