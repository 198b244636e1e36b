import type { Ranking } from '@flight-school/domain/challenges';
import type { ReactElement } from 'react';
import { Totals } from '../../../../components';
import { useT } from '../../../../translation/useT';

export function OwnStanding({ ranking }: { ranking: Ranking }): ReactElement {
  const t = useT();
  const own = ranking.standings.find(standing => standing.own);
  return (
    <Totals
      items={[
        { label: t('challenges.ownPoints'), value: own?.points ?? 0 },
        { label: t('challenges.ownRank'), value: own?.rank ?? '–' },
      ]}
    />
  );
}
