import { defineTexts } from '@/services/i18n';

export const useLegalText = defineTexts('legal', {
  en: {
    imprint: 'Imprint',
    privacy: 'Privacy notice',
    terms: 'Terms of use',
    otherLanguage: 'This page is only available in German.',
  },
  de: {
    imprint: 'Impressum',
    privacy: 'Datenschutz',
    terms: 'Nutzungsbedingungen',
    otherLanguage: 'Diese Seite gibt es nur auf Englisch.',
  },
});
