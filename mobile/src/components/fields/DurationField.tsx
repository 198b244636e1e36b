import { useState, type ReactElement } from 'react';
import { useT } from '../../translation/useT';
import { Box, Row } from '../ui/Box';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Input } from './Input';
import { Unit } from './NumberField';

interface DurationFieldProps extends FieldProps {
  /** Whole minutes; NaN while the text is no number, which any schema refuses. */
  value: number;
  onChange(minutes: number): void;
}

type Parts = Record<'hours' | 'minutes', string>;

const toMinutes = ({ hours, minutes }: Parts): number =>
  /^\d*$/.test(hours + minutes) ? Number(hours) * 60 + Number(minutes) : NaN;

const toParts = (total: number): Parts => ({
  hours: String(Math.floor(total / 60) || ''),
  minutes: String(total % 60 || ''),
});

export function DurationField({
  value,
  onChange,
  ...field
}: DurationFieldProps): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState(() => toParts(value));
  const parts = Object.is(toMinutes(typed), value) ? typed : toParts(value);

  const box = (part: keyof Parts, unit: string): ReactElement => (
    <Box flex={1}>
      <Input
        aria-label={t(`common.units.${part}Of`, { label: field.label })}
        value={parts[part]}
        placeholder="0"
        keyboardType="number-pad"
        maxLength={5}
        selectTextOnFocus
        readOnly={field.disabled}
        error={field.error}
        right={<Unit>{unit}</Unit>}
        onChangeText={text => {
          const next = { ...parts, [part]: text };
          setTyped(next);
          onChange(toMinutes(next));
        }}
      />
    </Box>
  );

  return (
    <FieldFrame {...field}>
      <Row gap="s">
        {box('hours', t('common.units.h'))}
        {box('minutes', t('common.units.min'))}
      </Row>
    </FieldFrame>
  );
}
