import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { queryClient } from '@/services/queryClient';

interface Props {
  label: string;
  send: () => Promise<void>;
  style?: StyleProp<ViewStyle>;
}

/** Sends one decision, and has every list read again, since any of them may show its effect. */
export function DecisionButton({ label, send, style }: Props): ReactElement {
  const decision = useMutation({ mutationFn: send, onSettled: () => void queryClient.invalidateQueries() });
  return (
    <Button
      compact
      variant="secondary"
      label={label}
      loading={decision.isPending}
      onPress={decision.mutate}
      style={style}
    />
  );
}
