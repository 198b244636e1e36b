import { useMemo, type ReactElement } from 'react';
import { ListScreen } from '../../../../components';
import { useStoredQuestions } from '../../../../hooks/theory/useBank';
import { useFlags } from '../../../../hooks/theory/useFlags';
import { useT } from '../../../../translation/useT';
import { AnsweredQuestion } from '../components/AnsweredQuestion';

export function SavedQuestionsScreen(): ReactElement {
  const t = useT();
  const flags = useFlags();
  const stored = useStoredQuestions();
  const byId = useMemo(
    () => new Map(stored.data?.map(question => [question.id, question])),
    [stored.data],
  );
  return (
    <ListScreen
      query={stored}
      items={[...flags.saved].flatMap(id => byId.get(id) ?? [])}
      renderItem={question => (
        <AnsweredQuestion question={question} flags={flags} />
      )}
      empty={{
        icon: 'flag-outline',
        title: t('theory.saved.empty'),
        message: t('theory.saved.hint'),
      }}
    />
  );
}
