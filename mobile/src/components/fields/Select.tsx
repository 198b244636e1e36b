import { useState, type ReactElement } from 'react';
import {
  OptionsDialog,
  type Option,
  type RemoteOptions,
} from '../modals/OptionsDialog';
import { PickerField, type FieldProps } from './FieldFrame';

interface SelectProps<Value> extends FieldProps {
  /** An option whose value is null stands for "none". */
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Shown while no option has the value. */
  placeholder?: string;
  /** The value's label, when `options` may not hold it. */
  valueLabel?: string;
  remote?: RemoteOptions;
}

export function Select<Value extends string | number | null>({
  options,
  value,
  onChange,
  valueLabel,
  remote,
  ...field
}: SelectProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => {
    setOpen(false);
    remote?.onSearch('');
  };
  return (
    <PickerField
      {...field}
      icon="chevron-down"
      shown={
        options.find(option => option.value === value)?.label ?? valueLabel
      }
      onOpen={() => setOpen(true)}
    >
      {open && (
        <OptionsDialog
          title={field.label}
          options={options}
          value={value}
          remote={remote}
          onClose={close}
          onPick={picked => {
            close();
            onChange(picked);
          }}
        />
      )}
    </PickerField>
  );
}
