import {
  newExerciseSchema,
  type NewExercise,
} from '@flight-school/domain/syllabus';
import { z } from 'zod';
import { listExercises, saveExercises } from '../training/exercises';
import { effectOn } from './effect';
import type { ImportKind } from './importFile';
import { firstSpellings } from './labels';
import { lineCell, minutesCell, yesNoCell } from './values';

const { shape } = newExerciseSchema;

const schema = z.object({
  phase: lineCell(shape.phase),
  code: lineCell(shape.code),
  title: lineCell(shape.title),
  minutes: minutesCell.pipe(shape.requiredMinutes),
  milestone: yesNoCell.default(false),
});

export const syllabus: ImportKind<z.infer<typeof schema>> = {
  schema,
  durations: ['minutes'],
  identify: row => row.code,
  identityName: 'code',
  async save(unit, rows, report, absentColumns) {
    const stored = new Map(
      (await listExercises(unit)).map(exercise => [exercise.code, exercise]),
    );
    const spell = firstSpellings();
    const exercises = rows.map(
      ({ phase, code, title, minutes, milestone }): NewExercise => ({
        phase: spell(phase),
        code,
        title,
        requiredMinutes: minutes,
        isMilestone: absentColumns.includes('milestone')
          ? (stored.get(code)?.isMilestone ?? false)
          : milestone,
      }),
    );
    await saveExercises(unit, exercises);
    for (const exercise of exercises) {
      report.count(effectOn(stored.get(exercise.code), exercise));
    }
  },
};
