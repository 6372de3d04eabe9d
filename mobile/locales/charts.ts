import { defineTexts } from '@/services/i18n';

export const useChartText = defineTexts('charts', {
  en: {
    catches_one: '{{count}} catch',
    catches_other: '{{count}} catches',
    share: '{{value}}%',
    showAll: 'Show all {{count}}',
    showFewer: 'Show fewer',
    hours: '{{from}}:00 to {{to}}:00',
    byHour: 'Catches by hour',
  },
  de: {
    catches_one: '{{count}} Fang',
    catches_other: '{{count}} Fänge',
    share: '{{value}}\u00a0%',
    showAll: 'Alle {{count}} anzeigen',
    showFewer: 'Weniger anzeigen',
    hours: '{{from}} bis {{to}} Uhr',
    byHour: 'Fänge nach Uhrzeit',
  },
});
