import type { ReactNode } from 'react';
import { areas } from '../areas';

interface AreaSlotProps {
  name: 'staffNotice' | 'settingsSection' | 'headerAction' | 'whileSignedIn';
}

/** Renders what each area has declared for one place in the app. */
export function AreaSlot({ name }: AreaSlotProps): ReactNode {
  return areas.map((area, index) => {
    const Part = area[name]?.();
    return Part ? <Part key={index} /> : null;
  });
}
