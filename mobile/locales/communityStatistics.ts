import { defineTexts } from '@/services/i18n';

export const useCommunityFigureText = defineTexts('communityStatistics', {
  en: {
    tooFew: 'Not enough catches yet',
    tooFewHint: 'Statistics need {{least}} catches from the last {{years}} years. Yours count too.',
    basis: '{{total}} catches in the last {{years}} years',
    anonymous: 'Anonymous totals of all anglers',
    allSpecies: 'All species',
    everywhere: '{{species}} at all waters',
    baits: 'Baits',
    methods: 'Methods',
    hours: 'Biting times',
    spots: 'Best spots',
    waters: 'Best waters',
    other: 'Other',
    notStated: 'Not stated',
    spot: 'Spot {{place}}',
    spotsHint: 'Each is the centre of an area of about 500 m. Tap one to open it in your map app.',
    spotsHintWeb: 'Each is the centre of an area of about 500 m.',
    noSpots: 'A spot appears once {{least}} catches with a shared position lie in an area of about 500 m.',
    noMapApp: 'No map app could be opened.',
  },
  de: {
    tooFew: 'Noch zu wenige Fänge',
    tooFewHint:
      'Für die Statistik braucht es {{least}} Fänge aus den letzten {{years}} Jahren. Deine zählen mit.',
    basis: '{{total}} Fänge in den letzten {{years}} Jahren',
    anonymous: 'Anonyme Summen aller Angler',
    allSpecies: 'Alle Arten',
    everywhere: '{{species}} an allen Gewässern',
    baits: 'Köder',
    methods: 'Methoden',
    hours: 'Beißzeiten',
    spots: 'Beste Stellen',
    waters: 'Beste Gewässer',
    other: 'Sonstige',
    notStated: 'Ohne Angabe',
    spot: 'Stelle {{place}}',
    spotsHint:
      'Jeweils die Mitte eines Bereichs von etwa 500 m. Tippe darauf, um sie in deiner Karten-App zu öffnen.',
    spotsHintWeb: 'Jeweils die Mitte eines Bereichs von etwa 500 m.',
    noSpots:
      'Eine Stelle erscheint, sobald {{least}} Fänge mit geteilter Position in einem Bereich von etwa 500 m liegen.',
    noMapApp: 'Es ließ sich keine Karten-App öffnen.',
  },
});
