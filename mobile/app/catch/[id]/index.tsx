import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CatchDetail } from '@/components/catches/CatchDetail';
import { NewCatch } from '@/components/catches/form/NewCatch';

// `/catch/new` shares this route, so that Save turns the form into the catch without loading a screen.
export default function CatchScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? <NewCatch /> : <CatchDetail id={id} />;
}
