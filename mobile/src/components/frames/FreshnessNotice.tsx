import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useDeviceNow } from '../../hooks/useNow';
import { useOnline } from '../../store/connection';
import { useT } from '../../translation/useT';
import { Row } from '../ui/Box';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { usableData, type Read } from './Loaded';

interface NoticeProps {
  query?: Read<unknown>;
}

/** Says that the app is offline or a refresh failed, and how old the data is. */
export function FreshnessNotice({ query }: NoticeProps): ReactElement | null {
  const online = useOnline();
  return online && !query?.error ? null : <Notice query={query} />;
}

function Notice({ query }: NoticeProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const now = useDeviceNow();
  const online = useOnline();
  const shown =
    query && usableData(query) !== undefined && query.dataUpdatedAt > 0
      ? query
      : null;
  if (online && !shown) {
    return null;
  }
  return (
    <Row
      role="status"
      aria-live="polite"
      gap="s"
      paddingHorizontal="l"
      backgroundColor="warningSoft"
    >
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <Text variant="caption" color="warning" flex={1} paddingVertical="s">
        {shown
          ? t(online ? 'common.offline.stale' : 'common.offline.withAge', {
              age: format.age(shown.dataUpdatedAt, now),
            })
          : t('common.offline.plain')}
      </Text>
      {online && shown && (
        <IconButton
          icon="refresh"
          color="warning"
          label={t('common.retry')}
          onPress={() => shown.refetch()}
        />
      )}
    </Row>
  );
}
