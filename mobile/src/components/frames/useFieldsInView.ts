import {
  createContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type RefObject,
} from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  type HostInstance,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

/** Room for the label and the control over an error's text. */
const ABOVE_ERROR = 140;
/** Room for the hint or error under a field. */
const BELOW_INPUT = 32;

/** The error texts that a screen's fields show now. */
export const ShownErrors = createContext<Set<HostInstance> | null>(null);

interface FieldsInView {
  errors: Set<HostInstance>;
  scrolling: ScrollViewProps & {
    ref: RefObject<ComponentRef<typeof ScrollView> | null>;
  };
}

/**
 * Scrolls to the first wrong field whenever `refusals` rises, and keeps the
 * field that is being typed in above the keyboard.
 */
export function useFieldsInView(refusals: number): FieldsInView {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const [errors] = useState(() => new Set<HostInstance>());
  const frame = useRef({ top: 0, height: 0 }).current;

  useEffect(() => {
    const content = ref.current?.getInnerViewRef();
    if (!content || refusals === 0) {
      return;
    }
    let highest = Infinity;
    for (const error of errors) {
      error.measureLayout(content, (_, top) => {
        highest = Math.min(highest, top);
        ref.current?.scrollTo({ y: Math.max(0, highest - ABOVE_ERROR) });
      });
    }
  }, [refusals, errors]);

  useEffect(() => {
    // Android does this by itself when the scroll view shrinks.
    if (Platform.OS !== 'ios') {
      return;
    }
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const content = ref.current?.getInnerViewRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (content && input) {
        input.measureLayout(content, (_x, top, _width, height) => {
          const y = Math.min(top, top + height + BELOW_INPUT - frame.height);
          if (y > frame.top) {
            ref.current?.scrollTo({ y });
          }
        });
      }
    });
    return () => listener.remove();
  }, [frame]);

  return {
    errors,
    scrolling: {
      ref,
      onLayout: ({ nativeEvent }) => (frame.height = nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => (frame.top = nativeEvent.contentOffset.y),
      scrollEventThrottle: 16,
    },
  };
}
