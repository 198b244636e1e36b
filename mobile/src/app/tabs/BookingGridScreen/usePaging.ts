import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type RefObject,
} from 'react';
import {
  Animated,
  Platform,
  type ScrollView,
  type View,
  type ViewProps,
} from 'react-native';
import {
  PointerType,
  useNativeGesture,
  usePanGesture,
  type NativeGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import { ignoreClick } from '../../../platform/ignoreClick';

type Watched = ComponentRef<typeof View>;
type Scroller = ComponentRef<typeof ScrollView>;

const SLOP = 16;
const SWIPE_DISTANCE = 56;
// A browser ends the gesture once it takes a finger for scrolling, but still reports the touches.
const FOLLOWS_TOUCHES = Platform.OS === 'web';
// There the gestures serve only a mouse, and would slow every tap for nothing without one.
const USES_GESTURES =
  !FOLLOWS_TOUCHES || matchMedia('(any-pointer: fine)').matches;

export interface Paging {
  swipe: PanGesture;
  /** For the view that `swipe` watches. */
  touches: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'>;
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
  const finishDrag = useCallback(
    (distance: number) => {
      const hasScrolled =
        Math.abs(scrolledX.current - scrolledAtTouch.current) > 1;
      if (!hasScrolled && Math.abs(distance) > SWIPE_DISTANCE) {
        onTurn(-Math.sign(distance));
      }
    },
    [onTurn],
  );
  // A new config is applied to the views again, which is slow.
  const scroll = useNativeGesture(
    useMemo(
      () => ({
        enabled: USES_GESTURES,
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
        enabled: USES_GESTURES,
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
        onDeactivate({ pointerType, translationX, canceled }) {
          ignoreClick();
          const isLeftToTouches =
            FOLLOWS_TOUCHES && pointerType !== PointerType.MOUSE;
          if (!canceled && !isLeftToTouches) {
            finishDrag(translationX);
          }
        },
      }),
      [scroll, finishDrag],
    ),
  );
  const touches = useMemo((): Paging['touches'] => {
    let from: { pageX: number; pageY: number } | undefined;
    return FOLLOWS_TOUCHES
      ? {
          onTouchStart({ nativeEvent, currentTarget, target }) {
            const [first, second] = nativeEvent.touches;
            // React also hands us the touches of a dialog over the calendar.
            const isOwn = (currentTarget as Watched).contains(
              target as Watched,
            );
            from = isOwn && !second ? first : undefined;
            scrolledAtTouch.current = scrolledX.current;
          },
          onTouchEnd({ nativeEvent }) {
            const [to] = nativeEvent.changedTouches;
            if (from && to) {
              const across = to.pageX - from.pageX;
              if (Math.abs(across) > 2 * Math.abs(to.pageY - from.pageY)) {
                finishDrag(across);
              }
            }
          },
        }
      : {};
  }, [finishDrag]);
  return useMemo(
    () => ({ swipe, touches, scroll, scroller, scrolledX, animatedX }),
    [swipe, touches, scroll, animatedX],
  );
}
