import { useCallback, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useFormat } from '../../hooks/useFormat';
import { DatePicker } from '../modals/DatePicker';
import { PickerField, type FieldProps } from './FieldFrame';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD` */
  value: string | null;
  onChange(date: string): void;
  /** Adds a button that empties the field. */
  onClear?(): void;
  min?: string;
  max?: string;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  min,
  max,
  ...field
}: DateFieldProps): ReactElement {
  const format = useFormat();
  const [open, setOpen] = useState(false);

  // Android's picker starts over whenever its props change, so these stay the same.
  const close = useCallback(() => setOpen(false), []);
  const pick = useLatestCallback((date: string) => {
    setOpen(false);
    onChange(date);
  });

  return (
    <PickerField
      {...field}
      icon="calendar-blank-outline"
      shown={
        value
          ? format.pattern(value, field.grow ? 'd MMM yyyy' : 'EEE d MMM yyyy')
          : undefined
      }
      onOpen={() => setOpen(true)}
      onClear={value ? onClear : undefined}
    >
      {open && (
        <DatePicker
          title={field.label}
          value={value}
          min={min}
          max={max}
          onPick={pick}
          onClose={close}
        />
      )}
    </PickerField>
  );
}
