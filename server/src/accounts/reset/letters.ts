import type { Language } from '@petri/contract/language';

export interface Letter {
  subject: string;
  paragraphs: string[];
}

// Anyone can register any address, so a letter holds nothing that a user typed, not even the name.

export function resetLetter(link: string): Record<Language, Letter> {
  return {
    en: {
      subject: 'Your new password for Petri',
      paragraphs: [
        'Hello,',
        'Open this link to choose a new password. It works once, and for one hour.',
        link,
        'If you did not ask for this, ignore this mail. Your password stays as it is.',
      ],
    },
    de: {
      subject: 'Dein neues Passwort für Petri',
      paragraphs: [
        'Hallo,',
        'mit diesem Link wählst du ein neues Passwort. Er gilt einmal und eine Stunde lang.',
        link,
        'Wenn du das nicht angefordert hast, ignoriere diese Mail. Dein Passwort bleibt, wie es ist.',
      ],
    },
  };
}

export function noPasswordLetter(signInLink: string, provider: string | undefined): Record<Language, Letter> {
  return {
    en: {
      subject: 'Signing in to Petri',
      paragraphs: [
        'Hello,',
        `Your account has no password, because you sign in with ${provider ?? 'another service'}.`,
        signInLink,
        'If you did not ask for a new password, ignore this mail.',
      ],
    },
    de: {
      subject: 'Deine Anmeldung bei Petri',
      paragraphs: [
        'Hallo,',
        `dein Konto hat kein Passwort, weil du dich mit ${provider ?? 'einem anderen Dienst'} anmeldest.`,
        signInLink,
        'Wenn du kein neues Passwort angefordert hast, ignoriere diese Mail.',
      ],
    },
  };
}
