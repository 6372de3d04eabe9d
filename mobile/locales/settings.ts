import { defineTexts } from '@/services/i18n';

export const useSettingsText = defineTexts('settings', {
  en: {
    title: 'Settings',
    language: 'Language',
    units: 'Units',
    metric: 'cm · kg',
    imperial: 'in · lb',
    pro: 'Petri Pro',
    crashReports: 'Send crash reports',
    crashReportsHint:
      'Goes to Google Firebase: the fault, phone model and an installation id. No name, position or photo.',
    signOut: 'Sign out',
    draftsWait_one: '1 catch is not uploaded yet',
    draftsWait_other: '{{count}} catches are not uploaded yet',
    draftsWaitHint: 'Drafts stay on this device and are uploaded when you sign in here again.',
    version: 'Petri {{version}}',
  },
  de: {
    title: 'Einstellungen',
    language: 'Sprache',
    units: 'Einheiten',
    metric: 'cm · kg',
    imperial: 'in · lb',
    pro: 'Petri Pro',
    crashReports: 'Absturzberichte senden',
    crashReportsHint:
      'Geht an Google Firebase: Fehler, Gerätemodell und eine Installations-ID. Kein Name, Standort oder Foto.',
    signOut: 'Abmelden',
    draftsWait_one: '1 Fang ist noch nicht hochgeladen',
    draftsWait_other: '{{count}} Fänge sind noch nicht hochgeladen',
    draftsWaitHint:
      'Entwürfe bleiben auf diesem Gerät und werden hochgeladen, wenn du dich hier wieder anmeldest.',
    version: 'Petri {{version}}',
  },
});
