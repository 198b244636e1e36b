import type { ReactElement } from 'react';
import { Badge, Box, ListRow, ListScreen, Text } from '../../../../components';
import { useRead } from '../../../../hooks/useRead';
import { readRanking } from '../../../../services/challenges/challengeService';
import { useT } from '../../../../translation/useT';
import { OwnStanding } from '../components/OwnStanding';

export function RankingScreen(): ReactElement {
  const t = useT();
  const query = useRead(readRanking());
  const ranking = query.data;
  return (
    <ListScreen
      query={query}
      items={ranking?.standings ?? []}
      keyOf={({ rank }) => String(rank)}
      header={
        ranking && (
          <>
            {/* Nothing else here takes the focus that a keyboard needs to scroll. */}
            <Box tabIndex={0}>
              <OwnStanding ranking={ranking} />
            </Box>
            <Text variant="note">
              {t('challenges.ranking.rules', ranking.season)}
            </Text>
          </>
        )
      }
      renderItem={({ rank, name, points, own }) => (
        <ListRow
          lit={own}
          title={`${rank}. ${name}`}
          right={
            <>
              {own && <Badge tone="accent" label={t('challenges.you')} />}
              <Text variant="strong">
                {t('challenges.pointsShort', { points })}
              </Text>
            </>
          }
        />
      )}
      empty={{
        icon: 'podium',
        title: t('challenges.ranking.empty'),
        message: t('challenges.ranking.hint'),
      }}
    />
  );
}
