import {
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

/** FlashList throws when a row's size is reported after the row has left the list. */
export function ListCell({
  onLayout,
  ...props
}: ComponentProps<typeof View>): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => report.current?.(event)} />;
}
