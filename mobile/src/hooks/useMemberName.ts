import { readTraining } from '../services/training/trainingService';
import { useRead } from './useRead';

/** The name of a member whom the user may act for, once it has loaded. */
export function useMemberName(userId: string | undefined): string | undefined {
  const { data } = useRead(readTraining(userId ?? ''), {
    enabled: userId !== undefined,
  });
  return data?.member.name;
}
