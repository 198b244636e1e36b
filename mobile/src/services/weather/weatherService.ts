import { metarSchema, type Metar } from '@flight-school/domain/weather';
import { get, type Call } from '../api';

/** A 204 fails this schema on purpose: a failed read leaves the stored report in place. */
export const readMetar = (station: string): Call<Metar> =>
  get('/weather/metar', metarSchema, { station });
