import { useEffect, type ReactElement } from 'react';
import { useBackgroundSync } from '../../../../hooks/crm/useBackgroundSync';
import { useUser } from '../../../../hooks/useUser';
import { crmStore } from '../../../../store/crm/useCrm';

function StaffSync({ userId }: { userId: string }): null {
  useBackgroundSync(userId);
  return null;
}

export function BackgroundSync(): ReactElement | null {
  const { id, role } = useUser();
  useEffect(() => {
    // Whoever is no longer staff keeps no staff data.
    if (role !== 'staff') {
      crmStore.getState().forgetRecords(id).catch(console.warn);
    }
  }, [id, role]);
  return role === 'staff' ? <StaffSync userId={id} /> : null;
}
