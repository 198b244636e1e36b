import { percentOf } from '@flight-school/domain/practice';
import type { ReactElement } from 'react';
import {
  Box,
  Button,
  ListScreen,
  outlined,
  Section,
  Text,
} from '../../../../../components';
import type { Flags } from '../../../../../hooks/theory/useFlags';
import { useT } from '../../../../../translation/useT';
import { useAppNavigation } from '../../../../navigation/params';
import { AnsweredQuestion } from '../../components/AnsweredQuestion';
import { PassBadge } from '../../components/PassBadge';
import type { Mistake } from '../usePractice';

interface ResultProps {
  total: number;
  mistakes: Mistake[];
  flags: Flags;
}

export function Result({ total, mistakes, flags }: ResultProps): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const score = { total, correct: total - mistakes.length };
  return (
    <ListScreen
      title={t('theory.result.title')}
      items={mistakes}
      keyOf={({ question }) => question.id}
      header={
        <>
          <Box {...outlined} alignItems="center" gap="s" padding="l">
            <Text variant="display">{percentOf(score)}%</Text>
            <Text variant="label">{t('theory.score', score)}</Text>
            <PassBadge score={score} />
            <Text variant="caption">{t('theory.result.passMark')}</Text>
          </Box>
          {mistakes.length > 0 && <Section title={t('theory.result.review')} />}
        </>
      }
      renderItem={mistake => <AnsweredQuestion {...mistake} flags={flags} />}
      empty={{
        icon: 'check-all',
        tone: 'success',
        title: t('theory.result.flawless'),
      }}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => navigation.popTo('Theory')}
        />
      }
    />
  );
}
