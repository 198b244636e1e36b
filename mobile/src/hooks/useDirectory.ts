import type { Aircraft } from '@flight-school/domain/aircraft';
import type { Directory } from '@flight-school/domain/directory';
import type { Member } from '@flight-school/domain/people';
import type { Exercise } from '@flight-school/domain/syllabus';
import { MINUTE_MS } from '@flight-school/domain/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { readDirectory } from '../services/school/schoolService';
import { useRead } from './useRead';

type Finder<Item> = (id: string | null | undefined) => Item | undefined;

interface DirectoryLookup extends Directory {
  findAircraft: Finder<Aircraft>;
  findInstructor: Finder<Member>;
  findExercise: Finder<Exercise>;
}

const EMPTY: Directory = { aircraft: [], instructors: [], exercises: [] };

function finderOf<Item extends { id: string }>(items: Item[]): Finder<Item> {
  const byId = new Map(items.map(item => [item.id, item]));
  return id => (id ? byId.get(id) : undefined);
}

/** For a screen that cannot draw until the directory has loaded. */
export const useDirectoryRead = (): UseQueryResult<Directory> =>
  useRead(readDirectory(), { staleTime: MINUTE_MS });

// Every row of a list asks, and all share one.
const lookups = new WeakMap<Directory, DirectoryLookup>();

/** Aircraft, instructors and exercises; empty until they have loaded. */
export function useDirectory(): DirectoryLookup {
  const { data = EMPTY } = useDirectoryRead();
  const lookup = lookups.get(data) ?? {
    ...data,
    findAircraft: finderOf(data.aircraft),
    findInstructor: finderOf(data.instructors),
    findExercise: finderOf(data.exercises),
  };
  lookups.set(data, lookup);
  return lookup;
}
