import type { ReactElement } from 'react';
import { useUser } from '../../../hooks/useUser';
import { WalletLedger } from './components/WalletLedger';

export function WalletScreen(): ReactElement {
  return <WalletLedger userId={useUser().id} />;
}
