import { create } from 'zustand';
import { onAccountChange } from './session';

/** Carries the address from Sign-in to "Forgot password". In the link it would reach histories and logs. */
export const useTypedEmail = create<{ email: string }>(() => ({ email: '' }));

onAccountChange(() => useTypedEmail.setState({ email: '' }));
