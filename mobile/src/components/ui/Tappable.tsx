import type { BoxProps } from '@shopify/restyle';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { restyled } from '../../styles/restyled';
import { TOUCH_SIZE } from '../../styles/spacing';
import type { Theme } from '../../styles/theme';

type PressProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const PressableBox = restyled<PressProps & BoxProps<Theme>>(Pressable);

const DIMMED = 0.45;
const PRESSED = 0.65;

/** A Box that is a button: large enough for a thumb, and dimmed while pressed. */
export function Tappable(props: PressProps & BoxProps<Theme>): ReactElement {
  const [pressed, setPressed] = useState(false);
  const resting = props.disabled ? DIMMED : 1;
  return (
    <PressableBox
      role="button"
      minHeight={TOUCH_SIZE}
      opacity={pressed ? PRESSED : resting}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      {...props}
    />
  );
}
