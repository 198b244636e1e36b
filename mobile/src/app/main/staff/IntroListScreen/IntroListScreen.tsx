import type { StaffIntroBooking } from '@flight-school/domain/intro';
import { MINUTE_MS } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import { Badge, ListRow, ListScreen } from '../../../../components';
import {
  INTRO_TONES,
  IntroBadge,
} from '../../../../components/intro/IntroBadge';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow } from '../../../../hooks/useNow';
import { usePagedRead, type PagedRead } from '../../../../hooks/useRead';
import { listIntros } from '../../../../services/intro/introService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

const useIntros = (): PagedRead<StaffIntroBooking> =>
  usePagedRead(listIntros(), { refetchInterval: MINUTE_MS });

/** To confirm, to move, or to mark as flown. */
const waitsForStaff = (
  { status, start, end, displaced }: StaffIntroBooking,
  now: number,
): boolean =>
  displaced ||
  (status === 'requested' && Date.parse(start) > now) ||
  (status === 'confirmed' && Date.parse(end) <= now);

export function useWaitingIntroCount(): number | undefined {
  const now = useNow();
  return useIntros().data?.filter(intro => waitsForStaff(intro, now)).length;
}

export function IntroListScreen({
  navigation,
}: ScreenProps<'IntroList'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  return (
    <ListScreen
      query={useIntros()}
      empty={{
        icon: 'airplane-takeoff',
        title: t('intro.staff.empty'),
        message: t('intro.staff.emptyHint'),
      }}
      renderItem={intro => (
        <ListRow
          caption={format.span(intro)}
          title={intro.name}
          detail={intro.contact}
          lit={waitsForStaff(intro, now)}
          icon="airplane-takeoff"
          tone={intro.displaced ? 'error' : INTRO_TONES[intro.status]}
          onPress={() => navigation.navigate('IntroDetail', { id: intro.id })}
        >
          <IntroBadge status={intro.status} />
          <Badge label={intro.refCode} />
          {intro.displaced && (
            <Badge
              tone="error"
              icon="alert-outline"
              label={t('intro.staff.displaced')}
            />
          )}
        </ListRow>
      )}
    />
  );
}
