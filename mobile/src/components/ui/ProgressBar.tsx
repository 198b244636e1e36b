import type { ReactElement } from 'react';
import type { Tone } from '../../styles/palette';
import { Box } from './Box';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  share,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(share || 0, 0), 1) * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      height={6}
      borderRadius="round"
      backgroundColor="quiet"
      overflow="hidden"
    >
      <Box
        height="100%"
        width={`${percent}%`}
        borderRadius="round"
        backgroundColor={tone}
      />
    </Box>
  );
}
