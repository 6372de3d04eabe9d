import { errorCode } from '../../platform/errors';
import { isLoopback, type MailSettings } from '../settings';
import type { Letter } from './letters';

const timeoutMs = 15_000;

export async function sendLetter(
  { url, from }: MailSettings,
  address: string,
  letter: Letter,
): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const local = isLoopback(url);
  const transport = createTransport({
    url,
    // A link is as good as a password, so it leaves this machine only encrypted.
    requireTLS: !local,
    // A relay on this machine rarely has a certificate for "localhost".
    ignoreTLS: local,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  try {
    await transport.sendMail({
      from,
      // As a plain string, an address with a comma in it would be read as a list.
      to: { name: '', address },
      subject: letter.subject,
      text: letter.paragraphs.join('\n\n'),
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  } catch (error) {
    // What a server says about a recipient or a message may quote either, and must stay out of the log.
    if (!['EENVELOPE', 'EMESSAGE'].includes(errorCode(error) ?? '')) throw error;
    const { command, responseCode } = error as { command?: string; responseCode?: number };
    throw new Error(`The mail was refused at ${command} (${responseCode ?? 'no valid address'})`, {
      cause: error,
    });
  }
}
