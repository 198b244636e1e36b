import type { School } from '@flight-school/domain/school';
import { createContext, useContext } from 'react';

export const SchoolContext = createContext<School | null>(null);

/** The school's settings, which load before any screen does. */
export function useSchool(): School {
  const school = useContext(SchoolContext);
  if (!school) {
    throw new Error('useSchool was called outside the app');
  }
  return school;
}
