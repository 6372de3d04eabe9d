import type { Angler } from '@petri/contract/anglers';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useRequireAccount } from '@/hooks/account';
import { useFollowToggle } from '@/hooks/anglers';
import { useAnglerText } from '@/locales/anglers';

export function FollowButton({ angler, compact }: { angler: Angler; compact?: boolean }): ReactElement {
  const t = useAnglerText();
  const toggle = useFollowToggle();
  const requireAccount = useRequireAccount();
  return (
    <Button
      label={t(angler.followedByMe ? 'unfollow' : 'follow')}
      variant={angler.followedByMe ? 'secondary' : 'primary'}
      compact={compact}
      loading={toggle.isPending}
      onPress={() => requireAccount(() => toggle.mutate(angler))}
    />
  );
}
