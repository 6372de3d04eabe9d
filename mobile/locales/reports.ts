import { defineTexts } from '@/services/i18n';

export const useReportText = defineTexts('reports', {
  en: {
    report: 'Report',
    why: 'What is wrong with it?',
    send: 'Send report',
    sent: 'Thank you. A moderator will look at it.',
    anonymous: 'Moderators read this. The author is not told who reported it.',
    banned: 'You are banned until {{until}} and can only read. Reason: {{reason}}',
    profileReset:
      'A moderator has removed your name and picture. Please choose a new name. Reason: {{reason}}',
    block: 'Block',
    blockQuestion: 'Block this angler?',
    blockHint:
      'You will no longer see each other’s catches, comments or messages. You can undo this in Settings.',
    blocked: 'Blocked',
    unblock: 'Unblock',
    blockedTitle: 'Blocked anglers',
    noneBlocked: 'Nobody blocked',
    noneBlockedHint: 'You can block an angler on their profile.',
  },
  de: {
    report: 'Melden',
    why: 'Was stimmt damit nicht?',
    send: 'Meldung senden',
    sent: 'Danke. Die Moderation sieht es sich an.',
    anonymous: 'Das liest die Moderation. Der Verfasser erfährt nicht, wer gemeldet hat.',
    banned: 'Du bist bis {{until}} gesperrt und kannst nur lesen. Grund: {{reason}}',
    profileReset:
      'Die Moderation hat deinen Namen und dein Bild entfernt. Bitte wähle einen neuen Namen. Grund: {{reason}}',
    block: 'Blockieren',
    blockQuestion: 'Diesen Angler blockieren?',
    blockHint:
      'Ihr seht keine Fänge, Kommentare oder Nachrichten mehr voneinander. In den Einstellungen kannst du das aufheben.',
    blocked: 'Blockiert',
    unblock: 'Aufheben',
    blockedTitle: 'Blockierte Angler',
    noneBlocked: 'Niemand blockiert',
    noneBlockedHint: 'Du kannst Angler in ihrem Profil blockieren.',
  },
});
