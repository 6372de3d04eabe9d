import type { ProProduct } from '@petri/contract/billing';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRequireAccount } from '@/hooks/account';
import { useCheckout, type Order, type Outcome, type Shop } from '@/hooks/billing';
import { useIsPro } from '@/hooks/pro';
import { useProText } from '@/locales/pro';
import { errorText } from '@/services/api';
import { PlanCards } from './PlanCards';

function OutcomeNotice({ outcome }: { outcome: Outcome }): ReactElement | null {
  const t = useProText();
  const isPro = useIsPro();
  if (outcome.status === 'declined') return <Notice accent="red" message={outcome.message} />;
  if (outcome.status === 'bought' || outcome.status === 'restored') {
    return isPro ? <Notice accent="green" message={t(outcome.status)} /> : null;
  }
  return <Notice accent={outcome.status === 'pending' ? 'amber' : 'blue'} message={t(outcome.status)} />;
}

export function Checkout({ store, offers }: Shop): ReactElement {
  const t = useProText();
  const isPro = useIsPro();
  const requireAccount = useRequireAccount();
  const checkout = useCheckout(store);
  const [product, setProduct] = useState<ProProduct>('pro_year');
  const busyWith = checkout.isPending ? checkout.variables.action : undefined;

  const controls = (order: Order): { onPress: () => void; loading: boolean; disabled: boolean } => ({
    onPress: () => requireAccount(() => checkout.mutate(order)),
    loading: busyWith === order.action,
    disabled: checkout.isPending,
  });

  return (
    <>
      {!isPro && <PlanCards offers={offers} chosen={product} onChoose={setProduct} />}
      {checkout.data && <OutcomeNotice outcome={checkout.data} />}
      <Notice accent="red" message={checkout.error && errorText(checkout.error)} />
      {!isPro && (
        <>
          <Button label={t('buy')} {...controls({ action: 'buy', product })} />
          <Text variant="caption" color="muted" centered>
            {t(store.provider === 'sandbox' ? 'sandboxTerms' : 'terms')}
          </Text>
        </>
      )}
      <Button variant="ghost" label={t('restore')} {...controls({ action: 'restore' })} />
    </>
  );
}
