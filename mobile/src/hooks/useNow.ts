import { dateIn } from '@flight-school/domain/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useConnection } from '../store/connection';
import { useSchool } from './useSchool';

const TICK_MS = 30_000;

/** The phone's own clock, against which the age of cached data is measured. */
export function useDeviceNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const wake = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      wake.remove();
    };
  }, []);
  return now;
}

/** The time by the server's clock, in epoch milliseconds. */
export const useNow = (): number =>
  useDeviceNow() + useConnection(state => state.clockOffsetMs);

/** Today's date in the school's zone. */
export const useToday = (): string => dateIn(useNow(), useSchool().timeZone);
