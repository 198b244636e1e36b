import { useRef, type ComponentRef, type ReactElement } from 'react';
import {
  Dimensions,
  ScrollView,
  StyleSheet,
  type LayoutChangeEvent,
} from 'react-native';
import { MAX_FONT_SCALE } from '../../styles/largeText';
import { spacing } from '../../styles/spacing';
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
        flexWrap="wrap"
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

// A line of chips runs off the screen's edge, which shows that it scrolls.
const styles = StyleSheet.create({
  line: { marginHorizontal: -spacing.l },
  lineContent: { paddingHorizontal: spacing.l },
});

/** The page's margin, and a glimpse of the chip after the chosen one. */
const PEEK = 64;

const inRows = { minWidth: 68, flexGrow: 1, paddingHorizontal: 'm' } as const;
const inColumns = {
  2: { width: '45%', maxWidth: '49%', flexGrow: 1 },
  4: { width: '22%', maxWidth: '23.4%', flexGrow: 1 },
} as const;

interface ChipsProps<Value> extends ChoiceProps<Value> {
  /** On one line, in place of rows that fill the width. */
  scroll?: boolean;
  /** Equal columns, for labels that are all short. */
  columns?: keyof typeof inColumns;
}

/** Any number of choices. */
export function Chips<Value>({
  options,
  value,
  onChange,
  scroll,
  columns,
  ...field
}: ChipsProps<Value>): ReactElement {
  const line = useRef<ComponentRef<typeof ScrollView>>(null);
  const first = useRef(value);
  const showChoice = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    line.current?.scrollTo({
      x: Math.max(
        0,
        layout.x + layout.width + PEEK - Dimensions.get('window').width,
      ),
      animated: false,
    });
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
            onLayout={
              scroll && chosen && value === first.current
                ? showChoice
                : undefined
            }
            {...(columns ? inColumns[columns] : inRows)}
            borderWidth={1}
            borderRadius="control"
            borderColor={chosen ? 'accentFill' : 'border'}
            backgroundColor={chosen ? 'accentFill' : 'input'}
          >
            <Text
              variant="smallLabel"
              color={chosen ? 'onFill' : 'text'}
              textAlign="center"
              maxFontSizeMultiplier={columns ? 1.3 : MAX_FONT_SCALE}
            >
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
            ref={line}
            horizontal
            style={styles.line}
            contentContainerStyle={styles.lineContent}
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
