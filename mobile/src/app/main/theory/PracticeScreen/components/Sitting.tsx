import { useState, type ReactElement } from 'react';
import {
  Box,
  Button,
  ProgressBar,
  Row,
  Screen,
  Text,
} from '../../../../../components';
import { useFlags } from '../../../../../hooks/theory/useFlags';
import { useT } from '../../../../../translation/useT';
import { FlagButton } from '../../components/FlagButton';
import { usePractice, type PracticePlan } from '../usePractice';
import { AnswerOption } from './AnswerOption';
import { Result } from './Result';

export function Sitting(plan: PracticePlan): ReactElement {
  const t = useT();
  const flags = useFlags();
  const { drawn, choices, choose, finish, mistakes } = usePractice(plan);
  const [position, setPosition] = useState(0);
  const question = drawn[position];
  const total = drawn.length;
  if (mistakes || !question) {
    return <Result total={total} mistakes={mistakes ?? []} flags={flags} />;
  }
  const progress = t('theory.progress', { number: position + 1, total });
  const isLast = position === total - 1;
  return (
    <Screen
      // Each question starts scrolled to its top.
      key={question.id}
      title={plan.subject}
      action={<FlagButton questionId={question.id} flags={flags} />}
      footer={
        <Row>
          <Button
            grow
            variant="quiet"
            label={t('theory.previous')}
            disabled={position === 0}
            onPress={() => setPosition(position - 1)}
          />
          <Button
            grow
            label={t(isLast ? 'theory.finish' : 'theory.next')}
            disabled={choices[position] === undefined}
            onPress={isLast ? finish : () => setPosition(position + 1)}
          />
        </Row>
      }
    >
      <Box gap="s">
        <Text variant="caption">{progress}</Text>
        <ProgressBar label={progress} share={choices.length / total} />
      </Box>
      <Text variant="strong">{question.text}</Text>
      <Box role="radiogroup" aria-label={question.text} gap="s">
        {question.order.map(option => (
          <AnswerOption
            key={option}
            label={question.options[option] ?? ''}
            checked={choices[position] === option}
            onPress={() => choose(position, option)}
          />
        ))}
      </Box>
    </Screen>
  );
}
