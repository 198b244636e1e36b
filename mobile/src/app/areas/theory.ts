import { eraseBank } from '../../services/theory/storedBank';
import { countUnsentTheory } from '../../store/theoryQueue';
import { AttemptsScreen } from '../main/theory/AttemptsScreen/AttemptsScreen';
import { TheorySync } from '../main/theory/components/TheorySync';
import { PracticeScreen } from '../main/theory/PracticeScreen/PracticeScreen';
import { SavedQuestionsScreen } from '../main/theory/SavedQuestionsScreen/SavedQuestionsScreen';
import { TheoryScreen } from '../main/theory/TheoryScreen/TheoryScreen';
import type { Area } from './area';

export type TheoryParams = {
  Theory: undefined;
  /** `length` is a number of questions, or `all`. */
  Practice: { subject: string; length: string };
  SavedQuestions: undefined;
  Attempts: undefined;
};

export const theoryArea: Area<TheoryParams> = {
  screens: {
    Theory: {
      screen: () => TheoryScreen,
      path: 'theory',
      title: 'theory.title',
    },
    Practice: {
      screen: () => PracticeScreen,
      path: 'theory/practice/:subject/:length',
      title: 'theory.title',
    },
    SavedQuestions: {
      screen: () => SavedQuestionsScreen,
      path: 'theory/saved',
      title: 'theory.saved.title',
    },
    Attempts: {
      screen: () => AttemptsScreen,
      path: 'theory/attempts',
      title: 'theory.attempts.title',
    },
  },
  moreMenu: [
    {
      label: 'theory.title',
      icon: 'book-open-variant-outline',
      tone: 'blue',
      group: 'learning',
      open: navigation => navigation.navigate('Theory'),
    },
  ],
  whileSignedIn: () => TheorySync,
  countUnsent: countUnsentTheory,
  onSignOut: eraseBank,
};
