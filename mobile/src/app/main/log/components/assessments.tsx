import {
  assessmentSchema,
  type Assessment,
} from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { Badge, type Option } from '../../../../components';
import type { Tone } from '../../../../styles/palette';
import { useT, type Translate } from '../../../../translation/useT';

const TONES: Record<Assessment, Tone> = {
  good: 'success',
  satisfactory: 'blue',
  unsatisfactory: 'error',
};

export const assessmentOptions = (t: Translate): Option<Assessment>[] =>
  [...assessmentSchema.options].reverse().map(value => ({
    value,
    label: t(`log.assessments.${value}`),
  }));

export function AssessmentBadge({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement {
  const t = useT();
  return (
    <Badge
      tone={TONES[assessment]}
      label={t(`log.assessments.${assessment}`)}
    />
  );
}
