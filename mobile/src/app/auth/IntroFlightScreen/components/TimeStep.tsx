import { MAX_AHEAD_MS } from '@flight-school/domain/bookingTimes';
import { DAY_MS, MINUTE_MS, shiftDate } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import {
  Banner,
  Box,
  Button,
  MonthCalendar,
  Screen,
  Text,
} from '../../../../components';
import { SlotChoice } from '../../../../components/intro/SlotChoice';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useNow';
import { useRead } from '../../../../hooks/useRead';
import { useSchool } from '../../../../hooks/useSchool';
import { readIntroSlots } from '../../../../services/intro/introService';
import { spacing } from '../../../../styles/spacing';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

interface TimeStepProps {
  date: string;
  onDate(date: string): void;
  onStart(start: string): void;
  /** Why the guest has to choose again. */
  refusal: string | null;
}

const WIDER = { marginHorizontal: -spacing.m };

export function TimeStep({
  date,
  onDate,
  onStart,
  refusal,
}: TimeStepProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const { introMin } = useSchool();
  const slots = useRead(readIntroSlots(date), {
    persist: false,
    refetchInterval: MINUTE_MS,
  });
  return (
    <Screen top={refusal && <Banner tone="error" message={refusal} />}>
      <Text color="muted">
        {t('intro.lead', { length: format.duration(introMin) })}
      </Text>
      {/* Seven days of a thumb's width need the page's margins on a small phone. */}
      <Box style={WIDER}>
        <MonthCalendar
          value={date}
          onChange={onDate}
          min={today}
          max={shiftDate(today, MAX_AHEAD_MS / DAY_MS)}
        />
      </Box>
      <SlotChoice query={slots} date={date} value={null} onChange={onStart} />
      <Button
        variant="link"
        label={t('intro.haveCode')}
        onPress={() => navigation.navigate('IntroLookUp')}
      />
    </Screen>
  );
}
