import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { memo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { serverNow } from '../../store/connection';
import { usePreferences } from '../../store/preferences';
import { useColors } from '../../styles/useStyles';
import { useLanguage, useT } from '../../translation/useT';
import type { DatePickerProps } from './datePickerProps';
import { Dialog } from './Dialog';

// The system's picker works in the phone's zone, and a plain date has none.
const atNoon = (date: string): Date => new Date(`${date}T12:00:00`);
const toPlainDate = (date: Date): string => format(date, 'yyyy-MM-dd');

function SystemDatePicker({
  title,
  value,
  min,
  max,
  onPick,
  onClose,
}: DatePickerProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { accent } = useColors();
  const theme = usePreferences(state => state.theme);
  const [shown, setShown] = useState(() =>
    value ? atNoon(value) : new Date(serverNow()),
  );
  const range = {
    value: shown,
    minimumDate: min ? atNoon(min) : undefined,
    maximumDate: max ? atNoon(max) : undefined,
  };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...range}
        firstDayOfWeek={1}
        onValueChange={(_, date) => onPick(toPlainDate(date))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Dialog
      wide
      title={title}
      onClose={onClose}
      actions={[
        { label: t('common.cancel'), variant: 'quiet', onPress: onClose },
        { label: t('common.done'), onPress: () => onPick(toPlainDate(shown)) },
      ]}
    >
      <DateTimePicker
        {...range}
        display="inline"
        locale={language}
        themeVariant={theme}
        accentColor={accent}
        onValueChange={(_, date) => setShown(date)}
      />
    </Dialog>
  );
}

export const DatePicker = memo(SystemDatePicker);
