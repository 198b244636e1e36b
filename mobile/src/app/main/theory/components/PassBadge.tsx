import { isPass, type Score } from '@flight-school/domain/practice';
import type { ReactElement } from 'react';
import { Badge } from '../../../../components';
import { useT } from '../../../../translation/useT';

export function PassBadge({ score }: { score: Score }): ReactElement {
  const t = useT();
  return isPass(score) ? (
    <Badge tone="success" icon="check" label={t('theory.passed')} />
  ) : (
    <Badge tone="error" icon="close" label={t('theory.failed')} />
  );
}
