import type { ReactElement } from 'react';
import { MonthCalendar } from '../ui/MonthCalendar';
import type { DatePickerProps } from './datePickerProps';
import { Dialog } from './Dialog';

export function DatePicker({
  title,
  onPick,
  onClose,
  ...range
}: DatePickerProps): ReactElement {
  return (
    <Dialog wide title={title} onClose={onClose}>
      <MonthCalendar years onChange={onPick} {...range} />
    </Dialog>
  );
}
