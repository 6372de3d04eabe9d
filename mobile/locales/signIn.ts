import { defineTexts } from '@/services/i18n';

export const useSignInText = defineTexts('signIn', {
  en: {
    signIn: 'Sign in',
    signInLead: 'Your catches, your waters, your club.',
    register: 'Create account',
    registerLead: 'Log three catches and your statistics are free.',
    email: 'E-mail',
    password: 'Password',
    name: 'Name',
    nameHint: 'Other anglers see this name.',
    passwordHint: 'At least 8 characters.',
    newHere: 'New here?',
    haveAccount: 'Already have an account?',
    asGuest: 'Continue as guest',
  },
  de: {
    signIn: 'Anmelden',
    signInLead: 'Deine Fänge, deine Gewässer, dein Verein.',
    register: 'Konto erstellen',
    registerLead: 'Ab drei Fängen ist deine Statistik kostenlos.',
    email: 'E-Mail',
    password: 'Passwort',
    name: 'Name',
    nameHint: 'Diesen Namen sehen andere Angler.',
    passwordHint: 'Mindestens 8 Zeichen.',
    newHere: 'Neu hier?',
    haveAccount: 'Schon ein Konto?',
    asGuest: 'Als Gast weiter',
  },
});
