import { defineTexts } from '@/services/i18n';

export const useResetText = defineTexts('passwordReset', {
  en: {
    forgotLead: 'With a link, you can choose a new one.',
    sendLink: 'Send link',
    sent: 'If {{email}} has an account, a mail is on its way. Its link works for one hour. Check your spam folder too.',
    otherAddress: 'Use another address',
    askContact:
      'This server sends no mail. Ask {{contact}} for a link, and name the e-mail address of your account.',
    askOperator:
      'This server sends no mail. Ask its operator for a link, and name the e-mail address of your account.',
    newPassword: 'New password',
    signsOut: 'Saving signs you out on all other devices.',
    save: 'Save password',
    saved: 'Your new password is saved.',
    incomplete: 'This link is incomplete. Copy all of it, or ask for a new one.',
    newLink: 'Ask for a new link',
  },
  de: {
    forgotLead: 'Mit einem Link wählst du ein neues.',
    sendLink: 'Link senden',
    sent: 'Wenn es zu {{email}} ein Konto gibt, ist eine E-Mail unterwegs. Der Link gilt eine Stunde. Schau auch in den Spam-Ordner.',
    otherAddress: 'Andere Adresse eingeben',
    askContact:
      'Dieser Server verschickt keine E-Mails. Einen Link bekommst du bei {{contact}}. Nenne dabei die E-Mail-Adresse deines Kontos.',
    askOperator:
      'Dieser Server verschickt keine E-Mails. Einen Link bekommst du beim Betreiber. Nenne dabei die E-Mail-Adresse deines Kontos.',
    newPassword: 'Neues Passwort',
    signsOut: 'Alle anderen Geräte werden abgemeldet.',
    save: 'Passwort speichern',
    saved: 'Dein neues Passwort ist gespeichert.',
    incomplete: 'Dieser Link ist unvollständig. Kopiere ihn ganz oder fordere einen neuen an.',
    newLink: 'Neuen Link anfordern',
  },
});
