import type { LogEntryDetail } from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { Box, Card, Section, Text } from '../../../../../components';
import { useFormat } from '../../../../../hooks/useFormat';
import { useT } from '../../../../../translation/useT';

export function Corrections({
  revisions,
}: Pick<LogEntryDetail, 'revisions'>): ReactElement | null {
  const t = useT();
  const format = useFormat();
  return revisions.length === 0 ? null : (
    <Section title={t('log.corrections')}>
      <Card>
        {revisions.map((revision, index) => (
          <Box key={index} accessible gap="xs">
            <Text variant="caption">
              {`${format.date(revision.at)} · ${revision.byName}`}
            </Text>
            <Text>{revision.reason}</Text>
            <Text variant="note">{t('log.before', revision)}</Text>
          </Box>
        ))}
      </Card>
    </Section>
  );
}
