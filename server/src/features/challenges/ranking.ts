import { seasonOn, type Ranking } from '@flight-school/domain/challenges';
import { dateIn, spanOfDates, type Span } from '@flight-school/domain/time';
import { statement } from '../../db/statement';
import type { View } from '../../services';

const selectStandings = statement((db, { start, end }: Span) =>
  db
    .selectFrom(
      db
        .selectFrom('participants')
        .innerJoin('challenges', 'challenges.id', 'challengeId')
        .select(({ fn }) => [
          'userId',
          fn.sum<number>('points').as('points'),
          fn.min('completedAt').as('firstAt'),
        ])
        .where('completedAt', '>=', start)
        .where('completedAt', '<', end)
        .groupBy('userId')
        .as('totals'),
    )
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'name', 'points'])
    .where('active', '=', 1)
    .orderBy('points', 'desc')
    .orderBy('firstAt')
    .orderBy('nameKey')
    .orderBy('userId'),
);

export async function readRanking(
  { db, now, school: { timeZone, seasonStart } }: View,
  readerId: string,
): Promise<Ranking> {
  const season = seasonOn(dateIn(now, timeZone), seasonStart);
  const rows = await selectStandings.all(
    db,
    spanOfDates(season.startsOn, season.endsOn, timeZone),
  );
  return {
    season,
    standings: rows.map(({ userId, name, points }, index) => ({
      rank: index + 1,
      name,
      points,
      own: userId === readerId,
    })),
  };
}
