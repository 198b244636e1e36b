import { METAR_REFRESH_MS, type Metar } from '@flight-school/domain/weather';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { readMetar } from '../services/weather/weatherService';
import { useRead } from './useRead';
import { useSchool } from './useSchool';

/** The home airfield's last good report, refreshed while the screen is in view. */
export function useMetar(): UseQueryResult<Metar> {
  return useRead(readMetar(useSchool().station), {
    enabled: useIsFocused(),
    refetchInterval: METAR_REFRESH_MS,
  });
}
