import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccountId } from '@/store/session';

export default function Start(): ReactElement {
  return <Redirect href={useAccountId() ? '/feed' : '/waters'} />;
}
