import { zodResolver } from '@hookform/resolvers/zod';
import { login } from '@petri/contract/accounts';
import { startSession } from '@/store/session';
import { api } from './api';

export const checkCredentials = zodResolver(login.body);

export async function signInWithPassword(body: { email: string; password: string }): Promise<void> {
  await startSession(await api(login, { body }));
}
