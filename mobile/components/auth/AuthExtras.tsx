import type { ReactElement } from 'react';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { ProviderButtons } from './ProviderButtons';

/** What Sign-in and registration show only if the server offers it. */
export default function AuthExtras(): ReactElement {
  return (
    <>
      <ProviderButtons />
      <LegalLinks />
    </>
  );
}
