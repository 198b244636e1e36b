import type { Exercise } from '@flight-school/domain/syllabus';
import type { Training } from '@flight-school/domain/training';
import type { ReactElement } from 'react';
import { Box, Card, Fact, Row, Text } from '../../../../components';
import { lazyChart } from '../../../../components/ui/lazyChart';
import { useFormat } from '../../../../hooks/useFormat';
import { useT } from '../../../../translation/useT';
import { exerciseName } from '../../../../utils/calendar/names';

const HoursRing = lazyChart(() => import('./HoursRing'));

const RING_SIZE = 96;

interface ProgressCardProps {
  training: Training;
  next: Exercise | undefined;
}

export function ProgressCard({
  training,
  next,
}: ProgressCardProps): ReactElement {
  const t = useT();
  const { duration } = useFormat();
  const { doneMin, requiredMin } = training;
  return (
    <Card>
      <Row>
        <Box aria-hidden width={RING_SIZE} height={RING_SIZE}>
          <HoursRing
            size={RING_SIZE}
            share={Math.min(doneMin / requiredMin || 0, 1)}
          />
        </Box>
        <Box accessible flex={1}>
          <Text variant="note">{t('training.flown')}</Text>
          <Text variant="title">{duration(doneMin)}</Text>
          <Text variant="note">
            {t('training.ofRequired', { requiredMin })}
          </Text>
        </Box>
      </Row>
      <Box gap="s" paddingTop="m" borderTopWidth={1} borderColor="border">
        <Fact label={t('training.next')}>
          {next ? exerciseName(next) : t('training.allDone')}
        </Fact>
        <Fact label={t('training.exercisesLeft')}>
          {training.exercisesLeft}
        </Fact>
        <Fact label={t('training.remaining')}>
          {duration(training.remainingMin)}
        </Fact>
        <Text variant="caption">{t('training.remainingHint')}</Text>
      </Box>
    </Card>
  );
}
