import { z } from 'zod';
import { requiredText } from './fields';

export const aircraftSchema = z.object({
  id: z.string(),
  registration: z.string(),
  type: z.string(),
  hourlyRate: z.number(),
  intro: z.boolean(),
  active: z.boolean(),
});
export type Aircraft = z.infer<typeof aircraftSchema>;

export const newAircraftSchema = z.object({
  registration: requiredText(12).toUpperCase(),
  type: requiredText(40),
  hourlyRate: z.number().min(0).max(1_000_000),
  intro: z.boolean().optional(),
});
export type NewAircraft = z.infer<typeof newAircraftSchema>;

export const aircraftChangesSchema = newAircraftSchema
  .extend({ active: z.boolean() })
  .partial();
export type AircraftChanges = z.infer<typeof aircraftChangesSchema>;
