import { useRef, useState } from 'react';
import { crmStore } from '../../store/crm/useCrm';
import { showError } from '../../utils/toast';

/** Starts a sync without waiting for it, so that a save never waits for the network. */
export function syncSoon(): void {
  crmStore.getState().sync();
}

interface CrmAction {
  /** Ignores a second tap while the first works, shows a failure, and then syncs. */
  run(work: () => Promise<unknown>): Promise<void>;
  busy: boolean;
}

export function useCrmAction(): CrmAction {
  const working = useRef(false);
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async run(work) {
      if (working.current) {
        return;
      }
      working.current = true;
      setBusy(true);
      await work().catch(showError);
      working.current = false;
      setBusy(false);
      syncSoon();
    },
  };
}
