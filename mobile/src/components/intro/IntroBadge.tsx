import type { IntroStatus } from '@flight-school/domain/intro';
import type { ReactElement } from 'react';
import type { Tone } from '../../styles/palette';
import { useT } from '../../translation/useT';
import { Badge } from '../ui/Badge';

export const INTRO_TONES: Record<IntroStatus, Tone> = {
  requested: 'warning',
  confirmed: 'success',
  cancelled: 'neutral',
  flown: 'blue',
};

export function IntroBadge({ status }: { status: IntroStatus }): ReactElement {
  const t = useT();
  return (
    <Badge label={t(`intro.status.${status}`)} tone={INTRO_TONES[status]} />
  );
}
