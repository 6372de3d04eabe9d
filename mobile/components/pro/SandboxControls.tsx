import { sandboxEvents } from '@petri/contract/billing';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRequireAccount } from '@/hooks/account';
import { useSandboxEvent } from '@/hooks/billing';
import { useProText } from '@/locales/pro';
import { showToast } from '@/store/overlays';
import { useSandboxCheckout } from '@/store/sandboxCheckout';

/** What a real store does outside the app: its payment sheet, renewals, expiry and refunds. */
export function SandboxControls(): ReactElement {
  const t = useProText();
  const requireAccount = useRequireAccount();
  const { mutate } = useSandboxEvent();
  const { answer } = useSandboxCheckout();
  const onSuccess = (): void => showToast(t('sandboxDone'));

  // Leaving the screen cancels an open payment.
  useEffect(() => () => useSandboxCheckout.getState().answer?.(null), []);

  return (
    <>
      <Panel rows label={t('sandbox')}>
        {sandboxEvents.map((event) => (
          <ListRow
            key={event}
            title={t(event)}
            subtitle={t(`${event}Detail`)}
            onPress={() => requireAccount(() => mutate(event, { onSuccess }))}
          />
        ))}
      </Panel>
      {answer && (
        <Sheet open title={t('sandbox')} onClose={() => answer(null)}>
          <Text color="muted">{t('sandboxQuestion')}</Text>
          <Button label={t('approve')} onPress={() => answer('approve')} />
          <Button variant="secondary" label={t('leavePending')} onPress={() => answer('pending')} />
          <Button variant="danger" label={t('decline')} onPress={() => answer('decline')} />
        </Sheet>
      )}
    </>
  );
}
