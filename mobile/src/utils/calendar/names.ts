import type { Aircraft } from '@flight-school/domain/aircraft';
import type { Exercise } from '@flight-school/domain/syllabus';

export const aircraftName = ({ registration, type }: Aircraft): string =>
  `${registration} · ${type}`;

export const exerciseName = ({ code, title }: Exercise): string =>
  `${code}. ${title}`;

/** The last word, for where a whole name does not fit. */
export const surnameOf = (name: string): string =>
  name.slice(name.lastIndexOf(' ') + 1);
