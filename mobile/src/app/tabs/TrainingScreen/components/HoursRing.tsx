import type { ReactElement } from 'react';
import { ProgressRing } from 'react-native-chart-kit/v2';
import { fonts } from '../../../../styles/theme';
import { useColors } from '../../../../styles/useStyles';

interface HoursRingProps {
  /** From 0 to 1. */
  share: number;
  size: number;
}

export default function HoursRing({
  share,
  size,
}: HoursRingProps): ReactElement {
  const colors = useColors();
  return (
    <ProgressRing
      value={share}
      width={size}
      height={size}
      strokeWidth={9}
      legend={false}
      color={colors.accent}
      centerLabel={`${Math.floor(share * 100)}%`}
      theme={{
        background: colors.card,
        grid: colors.quiet,
        text: colors.text,
        typography: { fontFamily: fonts.semiBold },
      }}
    />
  );
}
