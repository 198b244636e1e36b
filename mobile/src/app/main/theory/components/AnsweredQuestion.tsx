import type { Question } from '@flight-school/domain/questions';
import type { ReactElement } from 'react';
import { Banner, Box, outlined, Row, Text } from '../../../../components';
import type { Flags } from '../../../../hooks/theory/useFlags';
import { useT } from '../../../../translation/useT';
import { FlagButton } from './FlagButton';

interface AnsweredQuestionProps {
  question: Question;
  flags: Flags;
  /** The wrong option that the member picked. */
  chosen?: number;
}

export function AnsweredQuestion({
  question: { id, subject, text, options, correctIndex, explanation },
  flags,
  chosen,
}: AnsweredQuestionProps): ReactElement {
  const t = useT();
  return (
    <Box {...outlined} padding="m" gap="s" marginTop="m">
      <Row alignItems="flex-start" gap="xs">
        <Box flex={1}>
          <Text variant="caption">{subject}</Text>
          <Text variant="label">{text}</Text>
        </Box>
        <FlagButton questionId={id} flags={flags} />
      </Row>
      {chosen !== undefined && (
        <Banner
          tone="neutral"
          icon="close-circle-outline"
          title={t('theory.yourAnswer')}
          message={options[chosen] ?? ''}
        />
      )}
      <Banner
        tone="success"
        title={t('theory.correctAnswer')}
        message={options[correctIndex] ?? ''}
      />
      {explanation ? <Text variant="note">{explanation}</Text> : null}
    </Box>
  );
}
