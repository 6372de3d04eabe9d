/** Petri's mark on a 96-unit square: a fish above a wave. The fish is filled, the waves are stroked. */
export const brandMark = {
  fish: 'M88 39C80 28 70 23 59 22L44 13L43 23C35 25 29 29 24 34L8 23L13 39L8 55L24 44C29 49 35 53 43 55L44 63L56 56C69 56 80 50 88 39ZM71 32.5a3.2 3.2 0 1 0 0 6.4a3.2 3.2 0 1 0 0-6.4ZM60 29C54 35 54 43 60 49C58 43 58 35 60 29Z',
  waves: 'M12 76q9-7 18 0t18 0t18 0t18 0',
} as const;
