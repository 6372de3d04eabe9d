import { mdiAccountCheckOutline } from '@mdi/js';
import type { Angler } from '@petri/contract/anglers';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRequireAccount } from '@/hooks/account';
import { useFollowToggle } from '@/hooks/anglers';
import { useAnglerText } from '@/locales/anglers';

export function FollowButton({ angler, compact }: { angler: Angler; compact?: boolean }): ReactElement {
  const t = useAnglerText();
  const { mutate, isPending } = useFollowToggle();
  const requireAccount = useRequireAccount();
  const toggle = {
    label: t(angler.followedByMe ? 'unfollow' : 'follow'),
    onPress: () => requireAccount(() => mutate(angler)),
  };
  if (!angler.followedByMe) return <Button {...toggle} compact={compact} loading={isPending} />;
  const following = { ...toggle, icon: mdiAccountCheckOutline };
  return compact ? (
    <IconButton {...following} variant="panel" color="primary" disabled={isPending} />
  ) : (
    <Button {...following} variant="secondary" loading={isPending} />
  );
}
