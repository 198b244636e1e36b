import { create } from 'zustand';
import type { IconName } from '../components/ui/Icon';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves one button, for a notice that needs no decision. */
  cancelLabel?: string | null;
  icon?: IconName;
  destructive?: boolean;
}

interface OpenQuestion extends Question {
  answer(agreed: boolean): void;
}

export const useQuestions = create<{ waiting: OpenQuestion[] }>(() => ({
  waiting: [],
}));

/** Asks in a dialog. Questions that arrive together are asked in turn. */
export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise(resolve => {
    const open: OpenQuestion = {
      ...question,
      answer(agreed) {
        useQuestions.setState(({ waiting }) => ({
          waiting: waiting.filter(other => other !== open),
        }));
        resolve(agreed);
      },
    };
    useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
  });
}
