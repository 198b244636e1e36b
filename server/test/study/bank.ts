import { saveQuestions } from '../../src/features/theory/saveQuestions';

/** Question N's right answer is "Right N", in a different place each time. */
export const makeQuestions = (count, subject = 'Air law', explanation) =>
  Array.from({ length: count }, (_, index) => ({
    subject,
    text: `${subject} question ${index}?`,
    options: [0, 1, 2, 3].map(place =>
      place === index % 4 ? `Right ${index}` : `Wrong ${index}.${place}`,
    ),
    correctIndex: index % 4,
    explanation: explanation ?? `Because of ${index}.`,
  }));

export const loadBank = (school, questions) =>
  school.services.write(unit => saveQuestions(unit, questions));
