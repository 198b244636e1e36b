import type { Flag } from '../../db/tables';

export interface AircraftRow {
  id: string;
  registration: string;
  type: string;
  hourlyRate: number;
  intro: Flag;
  active: Flag;
}

declare module '../../db/tables' {
  interface Tables {
    aircraft: AircraftRow;
  }
}
