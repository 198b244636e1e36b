import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Color } from '../../styles/palette';
import { useColors } from '../../styles/useStyles';
import { useT } from '../../translation/useT';

export function Spinner({ color = 'accent' }: { color?: Color }): ReactElement {
  const t = useT();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColors()[color]}
    />
  );
}
