import type { ReactElement } from 'react';
import { EmptyState } from '../../../../components';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

export function Gone(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="file-hidden"
      title={t('crm.gone.title')}
      message={t('crm.gone.message')}
      action={{ label: t('crm.gone.back'), onPress: navigation.goBack }}
    />
  );
}
