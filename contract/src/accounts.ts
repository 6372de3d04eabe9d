import * as z from 'zod';
import { text } from './fields';
import { ruleMessage } from './language';
import { profile } from './profile';
import { defineRoute } from './route';

const emailMessage = ruleMessage({
  en: 'Enter an e-mail address such as name@example.org.',
  de: 'Gib eine E-Mail-Adresse wie name@example.org ein.',
});
export const email = z
  .string(emailMessage)
  .trim()
  .toLowerCase()
  .max(254, emailMessage)
  .regex(/^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u, emailMessage);

const newPasswordMessage = ruleMessage({
  en: 'Choose a password of 8–200 characters.',
  de: 'Wähle ein Passwort mit 8–200 Zeichen.',
});
const newPassword = z.string(newPasswordMessage).min(8, newPasswordMessage).max(200, newPasswordMessage);

const passwordMessage = ruleMessage({ en: 'Enter your password.', de: 'Gib dein Passwort ein.' });
const password = z.string(passwordMessage).min(1, passwordMessage).max(200, passwordMessage);

export const displayName = text(2, 30);

export const signedIn = z.object({ token: z.string(), profile });
export type SignedIn = z.infer<typeof signedIn>;

export const register = defineRoute({
  method: 'POST',
  path: '/auth/register',
  summary: 'Create an account and a session',
  access: 'public',
  body: z.object({ email, password: newPassword, displayName }),
  response: signedIn,
});

export const login = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Open a session with e-mail and password',
  access: 'public',
  body: z.object({ email, password }),
  response: signedIn,
});

export const logout = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session',
  access: 'user',
  allowBanned: true,
});

export const getMe = defineRoute({
  method: 'GET',
  path: '/me',
  summary: 'The signed-in profile',
  access: 'user',
  response: profile,
});

export const deleteAccount = defineRoute({
  method: 'DELETE',
  path: '/account',
  summary: 'Delete the account; takes the password where it has one',
  access: 'user',
  allowBanned: true,
  body: z.object({ password: password.optional() }),
});

export const changePassword = defineRoute({
  method: 'PUT',
  path: '/account/password',
  summary: 'Change the password and end all other sessions',
  access: 'user',
  allowBanned: true,
  body: z.object({ password, newPassword }),
});

const signInOptions = z.object({
  providers: z.array(z.object({ id: z.string(), label: z.string() })),
  resetByMail: z.boolean(),
  /** Whom to ask for a reset link, in the operator's words. */
  supportContact: z.string().nullable(),
});
export type SignInOptions = z.infer<typeof signInOptions>;

export const getSignInOptions = defineRoute({
  method: 'GET',
  path: '/auth/options',
  summary: 'The federated providers, and how a password is reset',
  access: 'public',
  response: signInOptions,
});

export const requestPasswordReset = defineRoute({
  method: 'POST',
  path: '/auth/password-reset',
  summary: 'Mail a reset link; answers alike whether or not the address has an account',
  access: 'public',
  body: z.object({ email }),
});

export const resetPassword = defineRoute({
  method: 'POST',
  path: '/auth/password-reset/complete',
  summary: 'Set a password with the token of a reset link, end all sessions and open a new one',
  access: 'public',
  body: z.object({ token: z.string().max(200), newPassword }),
  response: signedIn,
});
