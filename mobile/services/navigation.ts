import { router } from 'expo-router';

let currentHref = '/';

export function rememberLocation(href: string): void {
  currentHref = href;
}

/** Opens Sign-in, which afterwards leads to `next`: by default back to the screen that is showing. */
export function openSignIn(next: string = currentHref): void {
  if (/^\/(sign-in|register|reset-password)\b/.test(currentHref)) return;
  router.push({ pathname: '/sign-in', params: { next } });
}

/** Leaves Sign-in for the screen that asked for it, else Feed. A link cannot lead out of the app. */
export function leaveSignIn(next: unknown): void {
  router.dismissTo(typeof next === 'string' && /^\/[\w-]/.test(next) ? next : '/feed');
}

/** A screen opened by its link has nothing behind it, and goes to the start instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
