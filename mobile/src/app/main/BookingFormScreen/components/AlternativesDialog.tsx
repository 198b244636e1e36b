import type { Slot } from '@flight-school/domain/booking';
import type { ReactElement } from 'react';
import { Box, Card, Dialog } from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useFormat } from '../../../../hooks/useFormat';
import { useT } from '../../../../translation/useT';

interface AlternativesDialogProps {
  slots: readonly Slot[];
  onTake(slot: Slot): void;
  onClose(): void;
}

export function AlternativesDialog({
  slots,
  onTake,
  onClose,
}: AlternativesDialogProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { findAircraft, findInstructor } = useDirectory();
  return (
    <Dialog
      title={t('booking.errors.slot_taken')}
      message={t(slots.length ? 'booking.taken.pick' : 'booking.taken.none')}
      onClose={onClose}
    >
      <Box gap="s">
        {slots.map(slot => (
          <Card
            key={slot.aircraftId + slot.start}
            title={format.span(slot)}
            detail={[
              findAircraft(slot.aircraftId)?.registration,
              findInstructor(slot.instructorId)?.name,
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onTake(slot)}
          />
        ))}
      </Box>
    </Dialog>
  );
}
