import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CatchDetail } from '@/components/catches/CatchDetail';

export default function CatchScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CatchDetail id={id} />;
}
