/** Keeps "e. V." on one line. */
export const clubTitle = (name: string): string => name.replace('e. V.', 'e.\u00A0V.');
