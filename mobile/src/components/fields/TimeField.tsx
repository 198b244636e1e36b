import {
  clockToMinute,
  minuteToClock,
  STEP_MIN,
} from '@flight-school/domain/time';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CONTROL_HEIGHT } from '../../styles/spacing';
import { Dialog } from '../modals/Dialog';
import { Box } from '../ui/Box';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { PickerField, type FieldProps } from './FieldFrame';

interface TimeFieldProps extends FieldProps {
  /** `HH:mm`, as are `min` and `max`, which may be `24:00`. */
  value: string | null;
  onChange(clock: string): void;
  min?: string;
  max?: string;
}

const STEPS_PER_HOUR = 60 / STEP_MIN;
const ROWS_ABOVE_CHOICE = 3;

const hourOf = (clock: string): number => Math.floor(clockToMinute(clock) / 60);

const clocksBetween = (firstHour: number, max: string): string[] =>
  Array.from(
    { length: (hourOf(max) - firstHour + 1) * STEPS_PER_HOUR },
    (_, step) => minuteToClock(firstHour * 60 + step * STEP_MIN),
  ).filter(clock => clock <= max);

/** Opens a grid of 15-minute steps with an hour to a row. */
export function TimeField({
  value,
  onChange,
  min = '00:00',
  max = '23:45',
  ...field
}: TimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const firstHour = hourOf(min);

  const showChoice = (): void =>
    scroller.current?.scrollTo({
      y:
        Math.max(0, hourOf(value ?? min) - firstHour - ROWS_ABOVE_CHOICE) *
        CONTROL_HEIGHT,
      animated: false,
    });

  return (
    <PickerField
      {...field}
      icon="clock-outline"
      shown={value ?? undefined}
      onOpen={() => setOpen(true)}
    >
      {open && (
        <Dialog
          title={field.label}
          onClose={() => setOpen(false)}
          scroll={false}
        >
          <Box flexShrink={1} maxHeight={CONTROL_HEIGHT * 8.5}>
            <ScrollView ref={scroller} onContentSizeChange={showChoice}>
              <Box flexDirection="row" flexWrap="wrap">
                {clocksBetween(firstHour, max).map(clock => (
                  <Tappable
                    key={clock}
                    role="radio"
                    aria-checked={clock === value}
                    disabled={clock < min}
                    onPress={() => {
                      setOpen(false);
                      onChange(clock);
                    }}
                    width="25%"
                    height={CONTROL_HEIGHT}
                    alignItems="center"
                    justifyContent="center"
                    borderRadius="control"
                    backgroundColor={
                      clock === value ? 'accentFill' : 'transparent'
                    }
                  >
                    <Text
                      variant={clock.endsWith(':00') ? 'strong' : 'body'}
                      color={clock === value ? 'onFill' : 'text'}
                      maxFontSizeMultiplier={1.3}
                    >
                      {clock}
                    </Text>
                  </Tappable>
                ))}
              </Box>
            </ScrollView>
          </Box>
        </Dialog>
      )}
    </PickerField>
  );
}
