import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Option } from '../modals/OptionsDialog';
import { Box, Row } from '../ui/Box';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** Keeps the label for screen readers only, as for a filter. */
  hideLabel?: boolean;
}

function Framed({
  hideLabel,
  children,
  ...field
}: FieldProps & { hideLabel?: boolean; children: ReactElement }): ReactElement {
  return hideLabel ? children : <FieldFrame {...field}>{children}</FieldFrame>;
}

/** Two to four short choices in one bar. */
export function Segmented<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactElement {
  return (
    <Framed {...field}>
      <Box
        role="radiogroup"
        aria-label={field.label}
        flexDirection="row"
        borderWidth={1}
        borderRadius="control"
        borderColor={field.error ? 'error' : 'border'}
        backgroundColor="input"
      >
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              disabled={field.disabled || option.disabled}
              onPress={() => onChange(option.value)}
              flexGrow={1}
              flexShrink={1}
              justifyContent="center"
              paddingHorizontal="s"
              borderRadius="control"
              backgroundColor={chosen ? 'accentFill' : 'transparent'}
            >
              <Text
                variant="smallLabel"
                textAlign="center"
                color={chosen ? 'onFill' : 'muted'}
              >
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </Box>
    </Framed>
  );
}

/** Any number of choices, wrapped or, with `scroll`, on one line. */
export function Chips<Value>({
  options,
  value,
  onChange,
  scroll,
  ...field
}: ChoiceProps<Value> & { scroll?: boolean }): ReactElement {
  const chips = (
    <Row
      role="radiogroup"
      aria-label={field.label}
      gap="s"
      flexWrap={scroll ? 'nowrap' : 'wrap'}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={field.disabled || option.disabled}
            onPress={() => onChange(option.value)}
            justifyContent="center"
            alignItems="center"
            minWidth={68}
            paddingHorizontal="m"
            borderWidth={1}
            borderRadius="control"
            borderColor={chosen ? 'accentFill' : 'border'}
            backgroundColor={chosen ? 'accentFill' : 'input'}
          >
            <Text variant="smallLabel" color={chosen ? 'onFill' : 'text'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
  return (
    <Framed {...field}>
      {scroll ? (
        <Box>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            {chips}
          </ScrollView>
        </Box>
      ) : (
        chips
      )}
    </Framed>
  );
}
