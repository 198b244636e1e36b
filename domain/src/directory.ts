import { z } from 'zod';
import { aircraftSchema } from './aircraft';
import { memberSchema } from './people';
import { exerciseSchema } from './syllabus';

/** What ids in other replies stand for. Inactive ones stay, since history names them. */
export const directorySchema = z.object({
  aircraft: z.array(aircraftSchema),
  instructors: z.array(memberSchema),
  exercises: z.array(exerciseSchema),
});
export type Directory = z.infer<typeof directorySchema>;
