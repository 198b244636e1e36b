import type { ReactElement } from 'react';
import { Animated, Pressable, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../../components';
import { useColors, useStyles } from '../../../../styles/useStyles';
import { gridStyles, ROW_HEIGHT } from '../styles/Grid.styles';
import { looks, lookStyles, type Look } from '../styles/looks';
import { Line } from './RowLabel';

interface BarProps {
  look: Look;
  left: number;
  width: number;
  label: string;
  first: string;
  second: string | undefined;
  /** Whether it goes on before or after the hours shown. */
  cutStart: boolean;
  cutEnd: boolean;
  scrollX: Animated.Value;
  onPress(): void;
}

const LEAST_WIDTH_FOR_WORDS = 56;
const LEAST_WIDTH_TO_FOLLOW = 170;
const STRIPE_GAP = 9;

export function Stripes({ width }: { width: number }): ReactElement {
  const stripes = Array.from(
    { length: Math.ceil((width + ROW_HEIGHT) / STRIPE_GAP) },
    (_, index) => `M${index * STRIPE_GAP} 0l-${ROW_HEIGHT} ${ROW_HEIGHT}`,
  );
  return (
    <View style={useStyles(gridStyles).stripes}>
      <Svg width={width} height={ROW_HEIGHT}>
        <Path
          d={stripes.join('')}
          stroke={useColors().onCellBlocked}
          strokeOpacity={0.16}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

/** Slides a long bar's words along it while its start is scrolled out of sight. */
function keptInView(
  scrollX: Animated.Value,
  left: number,
  width: number,
): Animated.WithAnimatedValue<ViewStyle> {
  const travel = width - LEAST_WIDTH_FOR_WORDS;
  const translateX = scrollX.interpolate({
    inputRange: [left, left + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
  return { transform: [{ translateX }] };
}

/** A booking or a block in a lane. */
export function Bar({
  look,
  left,
  width,
  label,
  first,
  second,
  cutStart,
  cutEnd,
  scrollX,
  onPress,
}: BarProps): ReactElement {
  const styles = useStyles(gridStyles);
  const { ground, ink } = useStyles(lookStyles)[look];
  const isNarrow = width < LEAST_WIDTH_FOR_WORDS;
  const followsScroll = width >= LEAST_WIDTH_TO_FOLLOW;
  const lines = (
    <>
      <Line style={[styles.first, ink]}>{first}</Line>
      {second ? <Line style={[styles.second, ink]}>{second}</Line> : null}
    </>
  );
  const words = followsScroll ? (
    <Animated.View style={keptInView(scrollX, left, width)}>
      {lines}
    </Animated.View>
  ) : (
    lines
  );
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.bar,
        ground,
        { left: left + 1, width: width - 1 },
        (followsScroll || look === 'blocked') && styles.clipped,
        isNarrow && styles.narrow,
        cutStart && styles.cutStart,
        cutEnd && styles.cutEnd,
        pressed && styles.pressed,
      ]}
    >
      {look === 'blocked' && <Stripes width={width} />}
      {isNarrow ? (
        <Icon name={looks[look].icon} color={looks[look].ink} size={16} />
      ) : (
        words
      )}
    </Pressable>
  );
}
