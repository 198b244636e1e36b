import {
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type RefObject,
} from 'react';
import { Animated, type ScrollView } from 'react-native';
import {
  PointerType,
  useNativeGesture,
  usePanGesture,
  type NativeGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { ignoreClick } from '../../../platform/ignoreClick';

type Scroller = ComponentRef<typeof ScrollView>;

const SLOP = 16;
const SWIPE_DISTANCE = 56;

export interface Paging {
  swipe: PanGesture;
  /** The sideways scrolling of the hours, and how far that has gone. */
  scroll: NativeGesture;
  scroller: RefObject<Scroller | null>;
  scrolledX: RefObject<number>;
  /** The same distance, for views that follow it without a render. */
  animatedX: Animated.Value;
}

/** A sideways drag turns the page, unless it was spent on scrolling the hours. */
export function usePaging(onTurn: (pages: number) => void): Paging {
  const scroller = useRef<Scroller>(null);
  const scrolledX = useRef(0);
  const [animatedX] = useState(() => new Animated.Value(0));
  const scrolledAtTouch = useRef(0);
  const isOnLanes = useRef(false);
  // A new config is applied to the views again, which is slow.
  const scroll = useNativeGesture(
    useMemo(
      () => ({
        onBegin() {
          isOnLanes.current = true;
        },
      }),
      [],
    ),
  );
  const swipe = usePanGesture(
    useMemo(
      (): PanGestureConfig => ({
        activeOffsetX: [-SLOP, SLOP],
        failOffsetY: [-SLOP, SLOP],
        simultaneousWith: scroll,
        onBegin() {
          scrolledAtTouch.current = scrolledX.current;
        },
        onUpdate({ pointerType, translationX }) {
          // A browser scrolls for a finger, but not for a mouse.
          if (pointerType === PointerType.MOUSE && isOnLanes.current) {
            const x = scrolledAtTouch.current - translationX;
            scroller.current?.scrollTo({ x, animated: false });
          }
        },
        onFinalize() {
          isOnLanes.current = false;
        },
        onDeactivate({ translationX, canceled }) {
          ignoreClick();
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
      }),
      [scroll, onTurn],
    ),
  );
  return useMemo(
    () => ({ swipe, scroll, scroller, scrolledX, animatedX }),
    [swipe, scroll, animatedX],
  );
}
