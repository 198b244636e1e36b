import { mayLiftBlock, type Block } from '@flight-school/domain/blocks';
import type { ReactElement } from 'react';
import { Button, Card, ListRow, ListScreen } from '../../../components';
import { useBookingCount } from '../../../hooks/booking/useBookings';
import { useDirectory } from '../../../hooks/useDirectory';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import { usePagedRead } from '../../../hooks/useRead';
import { useUser } from '../../../hooks/useUser';
import { useWrite } from '../../../hooks/useWrite';
import { liftBlock, listBlocks } from '../../../services/booking/blockService';
import { askToConfirm } from '../../../store/confirmation';
import { useT } from '../../../translation/useT';
import { showToast } from '../../../utils/toast';
import type { ScreenProps } from '../../navigation/params';

export function BlocksScreen({
  navigation,
}: ScreenProps<'Blocks'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const me = useUser();
  const now = useNow();
  const { findAircraft, findInstructor } = useDirectory();
  const query = usePagedRead(listBlocks());
  const displaced = useBookingCount('displaced');
  const lift = useWrite(liftBlock, {
    onSuccess: () => showToast(t('booking.blocks.lifted')),
  });

  const nameOf = ({ aircraftId, instructorId }: Block): string =>
    aircraftId || instructorId
      ? [
          findAircraft(aircraftId)?.registration,
          findInstructor(instructorId)?.name,
        ]
          .filter(Boolean)
          .join(' · ')
      : t('booking.blocks.school');

  async function askToLift(block: Block): Promise<void> {
    const agreed = await askToConfirm({
      title: t('booking.blocks.liftTitle'),
      message: t('booking.blocks.liftMessage', {
        name: nameOf(block),
        when: format.span(block),
      }),
      confirmLabel: t('booking.blocks.lift'),
    });
    if (agreed) {
      lift.fire(block.id);
    }
  }

  return (
    <ListScreen
      query={query}
      header={
        displaced > 0 && (
          <Card
            icon="alert-outline"
            tone="error"
            title={t('booking.blocks.displaced', { count: displaced })}
            onPress={() =>
              navigation.navigate('Bookings', { list: 'displaced' })
            }
          />
        )
      }
      renderItem={block => (
        <ListRow
          caption={format.span(block)}
          title={nameOf(block)}
          detail={block.reason ?? undefined}
          lit={Date.parse(block.start) <= now}
          action={
            mayLiftBlock(me, block) && (
              <Button
                compact
                variant="quiet"
                label={t('booking.blocks.lift')}
                spokenLabel={t('booking.blocks.liftOf', {
                  name: nameOf(block),
                })}
                onPress={() => askToLift(block)}
              />
            )
          }
        />
      )}
      empty={{
        icon: 'calendar-lock-outline',
        title: t('booking.blocks.empty'),
        message: t('booking.blocks.hint'),
      }}
      footer={
        <Button
          icon="plus"
          label={t('booking.blocks.new')}
          onPress={() => navigation.navigate('NewBlock')}
        />
      }
    />
  );
}
