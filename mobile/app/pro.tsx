import type { ReactElement } from 'react';
import { Checkout } from '@/components/pro/Checkout';
import { ProComparison, ProFeatures } from '@/components/pro/ProFeatures';
import { ProHero } from '@/components/pro/ProHero';
import { SandboxControls } from '@/components/pro/SandboxControls';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useShop } from '@/hooks/billing';
import { useProText } from '@/locales/pro';

export default function ProOverview(): ReactElement {
  const t = useProText();
  const shop = useShop();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <ProHero />
      <ProFeatures />
      <QueryView query={shop}>
        {(open) => (open ? <Checkout {...open} /> : <Notice message={t('unavailable')} />)}
      </QueryView>
      <ProComparison />
      {shop.data?.store.provider === 'sandbox' && <SandboxControls />}
    </Screen>
  );
}
