import { defineTexts } from '@/services/i18n';

export const useProPromptText = defineTexts('proPrompt', {
  en: {
    weatherTitle: 'Fishing weather with Pro',
    weatherMessage: '48 hours of weather, sun times and the catch forecast for your waters.',
    levelsTitle: 'Water levels with Pro',
    levelsMessage: 'The current level, the last 30 days and the monthly averages of this water.',
    ended: 'Your Pro ended on {{date}}. Your waters are still saved.',
    open: 'See Petri Pro',
  },
  de: {
    weatherTitle: 'Angelwetter mit Pro',
    weatherMessage: '48 Stunden Wetter, Sonnenzeiten und die Fangprognose für deine Gewässer.',
    levelsTitle: 'Pegel mit Pro',
    levelsMessage: 'Der aktuelle Pegel, die letzten 30 Tage und die Monatsmittel dieses Gewässers.',
    ended: 'Dein Pro ist am {{date}} abgelaufen. Deine Gewässer bleiben gespeichert.',
    open: 'Petri Pro ansehen',
  },
});
