import type { IntroSlots } from '@flight-school/domain/intro';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../translation/useT';
import { Chips } from '../fields/Choices';
import { Loaded, type Read } from '../frames/Loaded';
import { Banner } from '../ui/Banner';

interface SlotChoiceProps {
  query: Read<IntroSlots>;
  date: string;
  value: string | null;
  onChange(start: string): void;
  error?: string;
}

export function SlotChoice({
  query,
  date,
  ...choice
}: SlotChoiceProps): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Loaded query={query}>
      {({ slots, offered = true }) =>
        slots.length > 0 ? (
          <Chips
            columns={4}
            {...choice}
            label={t('intro.freeTimes', { day: format.day(date) })}
            options={slots.map(({ start }) => ({
              value: start,
              label: format.time(start),
            }))}
          />
        ) : (
          <Banner
            icon="calendar-remove-outline"
            message={t(offered ? 'intro.noSlots' : 'intro.notOffered')}
          />
        )
      }
    </Loaded>
  );
}
