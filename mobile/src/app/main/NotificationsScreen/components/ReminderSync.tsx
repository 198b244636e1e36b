import { useReminderSync } from '../../../../hooks/useReminderSync';
import { useAppNavigation } from '../../../navigation/params';

export function ReminderSync(): null {
  const navigation = useAppNavigation();
  useReminderSync(() => navigation.navigate('Notifications'));
  return null;
}
