import type { Question } from '@flight-school/domain/questions';
import { useState, type ReactElement } from 'react';
import { EmptyState, Screen } from '../../../../components';
import { useStoredQuestions } from '../../../../hooks/theory/useBank';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { Sitting } from './components/Sitting';

export function PracticeScreen({
  route: { params },
}: ScreenProps<'Practice'>): ReactElement {
  const t = useT();
  const stored = useStoredQuestions(params.subject);
  // Once begun, a practice keeps its questions whatever happens to the bank.
  const [questions, setQuestions] = useState<Question[] | null>(null);
  if (!questions && stored.data?.length) {
    setQuestions(stored.data);
  }
  return questions ? (
    <Sitting
      subject={params.subject}
      questions={questions}
      count={Number(params.length) >= 1 ? Number(params.length) : Infinity}
    />
  ) : (
    <Screen query={stored}>
      <EmptyState
        icon="book-open-variant-outline"
        title={t('theory.empty.title')}
        message={t('theory.empty.message')}
      />
    </Screen>
  );
}
