import { defineTexts } from '@/services/i18n';

export const useFederatedText = defineTexts('federated', {
  en: {
    continueWith: 'Continue with {{provider}}',
    failed: 'Not signed in',
    cancelled: 'The sign-in was cancelled or declined.',
    notBegun: 'This sign-in was not started here. Please start again.',
  },
  de: {
    continueWith: 'Weiter mit {{provider}}',
    failed: 'Nicht angemeldet',
    cancelled: 'Die Anmeldung wurde abgebrochen oder abgelehnt.',
    notBegun: 'Diese Anmeldung wurde nicht hier begonnen. Bitte fang noch einmal an.',
  },
});
