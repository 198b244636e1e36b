import {
  findFlownTimeProblem,
  flownMinutes,
  type Assessment,
  type LogTotals,
} from '@flight-school/domain/flightLog';
import type { Problem } from '@flight-school/domain/problem';
import { minutesIn, toSpan, type IsoSpan } from '@flight-school/domain/time';
import { t } from 'i18next';
import type { z } from 'zod';
import { askToConfirm } from '../../../../store/confirmation';
import { problemText } from '../../../../translation/messages';

export interface FlightValues extends Omit<LogTotals, 'landings'> {
  landings: number | null;
  remarks: string;
}

export interface LessonValues extends FlightValues {
  exerciseId: string | null;
  assessment: Assessment | null;
  completesExercise: boolean;
}

export const BLANK_FLIGHT: FlightValues = {
  dualMin: 0,
  soloMin: 0,
  picMin: 0,
  landings: 1,
  remarks: '',
};

export const BLANK_LESSON: LessonValues = {
  ...BLANK_FLIGHT,
  exerciseId: null,
  assessment: null,
  completesExercise: false,
};

/** Puts the server's rule on flight time beside the field that breaks it. */
export function withTimeRule<Input extends LogTotals>(
  schema: z.ZodType<Input>,
  findProblem: (time: LogTotals) => Problem | null = findFlownTimeProblem,
): z.ZodType<Input> {
  return schema.superRefine((time, context) => {
    const problem = findProblem(time);
    if (problem) {
      context.addIssue({
        code: 'custom',
        message: problemText(problem),
        path: [problem.code === 'pic_exceeds_flight' ? 'picMin' : 'soloMin'],
      });
    }
  });
}

/** True at once for a flight within its booking; otherwise the user decides. */
export async function confirmOverrun(
  time: FlightValues,
  booking: IsoSpan,
): Promise<boolean> {
  const flownMin = flownMinutes(time);
  const bookedMin = minutesIn(toSpan(booking));
  return flownMin > bookedMin
    ? askToConfirm({
        icon: 'clock-alert-outline',
        title: t('log.overrun.title'),
        message: t('log.overrun.message', { flownMin, bookedMin }),
        confirmLabel: t('log.overrun.confirm'),
        cancelLabel: t('log.overrun.check'),
      })
    : true;
}
