import { useState, type ReactElement } from 'react';
import { useT } from '../../../translation/useT';
import { showToast } from '../../../utils/toast';
import type { ScreenProps } from '../../navigation/params';
import { BlockForm } from './components/BlockForm';
import { DisplacedList } from './components/DisplacedList';

export function NewBlockScreen({
  navigation,
}: ScreenProps<'NewBlock'>): ReactElement {
  const t = useT();
  const [displacedIds, setDisplacedIds] = useState<string[]>([]);
  return displacedIds.length > 0 ? (
    <DisplacedList ids={displacedIds} />
  ) : (
    <BlockForm
      onSaved={({ displaced }) => {
        setDisplacedIds(displaced);
        if (displaced.length === 0) {
          showToast(
            t('booking.blocks.saved'),
            t('booking.blocks.noneDisplaced'),
          );
          navigation.goBack();
        }
      }}
    />
  );
}
