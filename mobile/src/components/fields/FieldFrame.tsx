import {
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type HostInstance } from 'react-native';
import type { Color } from '../../styles/palette';
import { CONTROL_HEIGHT } from '../../styles/spacing';
import { useT } from '../../translation/useT';
import { ShownErrors } from '../frames/useFieldsInView';
import { Box, Row, type BoxProps } from '../ui/Box';
import { IconButton } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  disabled?: boolean;
  /** Shares a Row's width equally with its neighbours. */
  grow?: boolean;
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  const shown = useContext(ShownErrors);
  const ref = useRef<HostInstance>(null);
  useEffect(() => {
    const view = ref.current;
    if (view) {
      shown?.add(view);
      return () => {
        shown?.delete(view);
      };
    }
  }, [shown, error]);
  return error ? (
    <View ref={ref} collapsable={false}>
      <Text role="alert" aria-live="polite" variant="small" color="error">
        {error}
      </Text>
    </View>
  ) : null;
}

/** The label over a control, and its hint or error beneath. */
export function FieldFrame({
  label,
  hint,
  error,
  optional,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const t = useT();
  return (
    <Box
      gap="xs"
      flex={grow ? 1 : undefined}
      alignSelf={grow ? 'flex-start' : undefined}
    >
      <Text variant="smallLabel" color="muted">
        {optional ? `${label} (${t('common.optional')})` : label}
      </Text>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Box>
  );
}

export function InputBox({
  error,
  focused,
  ...box
}: { error?: string; focused?: boolean } & BoxProps): ReactElement {
  const resting: Color = focused ? 'accent' : 'border';
  return (
    <Row
      gap="none"
      minHeight={CONTROL_HEIGHT}
      borderWidth={1}
      borderRadius="control"
      borderColor={error ? 'error' : resting}
      backgroundColor="input"
      {...box}
    />
  );
}

interface PickerFieldProps extends FieldProps {
  shown: string | undefined;
  placeholder?: string;
  icon: IconName;
  onOpen(): void;
  onClear?(): void;
  children: ReactNode;
}

/** A field whose value is chosen in a dialog. */
export function PickerField({
  shown,
  placeholder,
  icon,
  onOpen,
  onClear,
  children,
  ...field
}: PickerFieldProps): ReactElement {
  const t = useT();
  const text = shown ?? placeholder ?? t('common.choose');
  return (
    <FieldFrame {...field}>
      <InputBox error={field.error}>
        <Tappable
          aria-label={`${field.label}: ${text}`}
          disabled={field.disabled}
          onPress={onOpen}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="xs"
          paddingHorizontal="m"
          paddingVertical="s"
        >
          <Text flex={1} numberOfLines={2} color={shown ? 'text' : 'muted'}>
            {text}
          </Text>
          <Icon name={icon} size={20} color="muted" />
        </Tappable>
        {onClear && (
          <IconButton
            icon="close"
            color="muted"
            label={`${t('common.clear')}: ${field.label}`}
            onPress={onClear}
          />
        )}
      </InputBox>
      {children}
    </FieldFrame>
  );
}
