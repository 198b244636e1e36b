import type { ReactElement } from 'react';
import { IconButton } from '../../../../components';
import { useUnread } from '../../../../hooks/useUnread';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

export function Bell(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const count = useUnread().all;
  return (
    <IconButton
      icon="bell-outline"
      count={count}
      label={
        count > 0
          ? t('notifications.bell', { unread: count })
          : t('notifications.title')
      }
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
