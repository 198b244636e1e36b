import type { AssignedIntro } from '@flight-school/domain/intro';
import type { ReactElement } from 'react';
import { ListRow } from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useFormat } from '../../../../hooks/useFormat';
import { useT } from '../../../../translation/useT';
import { openTab, useAppNavigation } from '../../../navigation/params';

export function IntroRow({
  intro,
  lit,
}: {
  intro: AssignedIntro;
  lit: boolean;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const aircraft = useDirectory().findAircraft(intro.aircraftId);
  return (
    <ListRow
      lit={lit}
      caption={format.span(intro)}
      title={[aircraft?.registration, intro.name].filter(Boolean).join(' · ')}
      detail={`${t('intro.title')} · ${intro.weightKg} ${t('intro.kg')}`}
      icon="airplane-takeoff"
      tone="accent"
      onPress={() => openTab(navigation, 'Calendar', { date: intro.date })}
    />
  );
}
