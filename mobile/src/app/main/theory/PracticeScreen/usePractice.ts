import {
  drawQuestions,
  type DrawnQuestion,
} from '@flight-school/domain/practice';
import type { Question } from '@flight-school/domain/questions';
import { toIso } from '@flight-school/domain/time';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useLeaveGuard } from '../../../../hooks/useLeaveGuard';
import { useUser } from '../../../../hooks/useUser';
import { serverNow } from '../../../../store/connection';
import { queueAttempt } from '../../../../store/theoryQueue';
import { useT } from '../../../../translation/useT';
import { showError } from '../../../../utils/toast';

export interface PracticePlan {
  subject: string;
  questions: Question[];
  count: number;
}

export interface Mistake {
  question: Question;
  chosen: number;
}

interface Practice {
  drawn: DrawnQuestion[];
  /** The options picked so far, in the questions' order. */
  choices: number[];
  choose(position: number, option: number): void;
  finish(): void;
  /** Null until the attempt is finished and stored. */
  mistakes: Mistake[] | null;
}

export function usePractice({
  subject,
  questions,
  count,
}: PracticePlan): Practice {
  const t = useT();
  const user = useUser();
  const [{ drawn, ...started }] = useState(() => ({
    id: uuid(),
    startedAt: toIso(serverNow()),
    drawn: drawQuestions(questions, count, Math.random),
  }));
  const [choices, setChoices] = useState<number[]>([]);
  const [mistakes, setMistakes] = useState<Mistake[] | null>(null);

  useLeaveGuard(choices.length > 0 && !mistakes, {
    question: {
      title: t('theory.leave.title'),
      message: t('theory.leave.message'),
      confirmLabel: t('theory.leave.confirm'),
      cancelLabel: t('theory.leave.stay'),
      destructive: true,
    },
  });

  function finish(): void {
    const given = drawn.flatMap((question, position) => {
      const chosen = choices[position];
      return chosen === undefined ? [] : { question, chosen };
    });
    const wrong = given.filter(
      ({ question, chosen }) => chosen !== question.correctIndex,
    );
    queueAttempt(user.id, {
      ...started,
      subject,
      finishedAt: toIso(serverNow()),
      correct: given.length - wrong.length,
      answers: given.map(({ question, chosen }) => ({
        questionId: question.id,
        chosen,
      })),
    }).then(() => setMistakes(wrong), showError);
  }

  return {
    drawn,
    choices,
    mistakes,
    finish,
    choose: (position, option) =>
      setChoices(before => Object.assign([...before], { [position]: option })),
  };
}
