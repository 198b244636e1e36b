import { useState, type ReactElement } from 'react';
import { useClose } from '../../../hooks/useClose';
import { useT } from '../../../translation/useT';
import { showToast } from '../../../utils/toast';
import { BlockForm } from './components/BlockForm';
import { DisplacedList } from './components/DisplacedList';

export function NewBlockScreen(): ReactElement {
  const t = useT();
  const close = useClose();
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
          close();
        }
      }}
    />
  );
}
