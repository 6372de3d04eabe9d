import { defineTexts } from '@/services/i18n';

export const useSavedWatersText = defineTexts('savedWaters', {
  en: {
    save: 'Save {{name}} to My waters',
    remove: 'Remove {{name}} from My waters',
    search: 'Name of the water',
    hint: 'Search for a lake, river or canal, and tap its bookmark to save it.',
    noMatch: 'No water has this name. Try a shorter one.',
    needsConnection: 'Without a connection, only waters that this device knows are found.',
  },
  de: {
    save: '{{name}} in Meine Gewässer merken',
    remove: '{{name}} aus Meine Gewässer entfernen',
    search: 'Name des Gewässers',
    hint: 'Suche einen See, Fluss oder Kanal und tippe auf das Lesezeichen, um ihn dir zu merken.',
    noMatch: 'Kein Gewässer heißt so. Versuche einen kürzeren Namen.',
    needsConnection: 'Ohne Verbindung findest du nur Gewässer, die dieses Gerät schon kennt.',
  },
});
