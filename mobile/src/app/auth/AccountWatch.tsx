import type { ReactElement } from 'react';
import { AfterSignIn } from './AfterSignIn';
import { ProfileSync } from './ProfileSync';

export function AccountWatch(): ReactElement {
  return (
    <>
      <ProfileSync />
      <AfterSignIn />
    </>
  );
}
