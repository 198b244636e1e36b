import type { Bank, Question } from '@flight-school/domain/questions';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Read } from '../../components';
import { keyOf } from '../../services/queryClient';
import { persister } from '../../services/queryStorage';
import { downloadBank, loadQuestions } from '../../services/theory/storedBank';
import { readBank } from '../../services/theory/theoryService';

/** The last bank that reached the device whole. */
export const useBank = (): UseQueryResult<Bank> =>
  useQuery<Bank>({
    queryKey: keyOf(readBank()),
    queryFn: ({ signal }) => downloadBank(signal),
    persister: persister.persisterFn,
  });

/** A subject's questions, or all, from the device. */
export function useStoredQuestions(subject?: string): Read<Question[]> {
  const bank = useBank();
  const pieces = bank.data?.pieces.filter(
    piece => subject === undefined || piece.subject === subject,
  );
  const questions = useQuery({
    queryKey: ['questions', pieces],
    queryFn: () => loadQuestions(pieces ?? []),
    enabled: pieces !== undefined,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });
  return questions.error ? questions : { ...bank, data: questions.data };
}
