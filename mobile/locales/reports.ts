import { defineTexts } from '@/services/i18n';

export const useReportText = defineTexts('reports', {
  en: {
    report: 'Report',
    why: 'What is wrong with it?',
    send: 'Send report',
    sent: 'Thank you. A moderator will look at it.',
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
