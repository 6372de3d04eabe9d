import { defineTexts } from '@/services/i18n';

export const useChartText = defineTexts('charts', {
  en: {
    catches_one: '{{count}} catch',
    catches_other: '{{count, number}} catches',
    share: '{{value}}%',
    showAll: 'Show all {{count}}',
    showFewer: 'Show fewer',
    hours: '{{from}}:00–{{to}}:00',
    byHour: 'Catches by hour',
    earlier: '{{title}}: earlier',
    later: '{{title}}: later',
  },
  de: {
    catches_one: '{{count}} Fang',
    catches_other: '{{count, number}} Fänge',
    share: '{{value}}\u00a0%',
    showAll: 'Alle {{count}} anzeigen',
    showFewer: 'Weniger anzeigen',
    hours: '{{from}}–{{to}} Uhr',
    byHour: 'Fänge nach Uhrzeit',
    earlier: '{{title}}: früher',
    later: '{{title}}: später',
  },
});
