import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

function fromQuotedPrintable(source: string) {
  const escaped = source.replace(/=\r\n/g, '').replaceAll('%', '%25');
  return decodeURIComponent(escaped.replace(/=([0-9A-F]{2})/g, '%$1'));
}

/** A real SMTP server on loopback that asks for a password and keeps what it receives. */
export async function startMailServer() {
  const inbox: { to: string[]; text: string }[] = [];
  const refused = new Set<string>();
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss word' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(refused.has(address) ? new Error(`No mailbox for ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ to, text: fromQuotedPrintable(await text(stream)) });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    inbox,
    /** Recipients that the server turns away. */
    refused,
    settings: {
      SMTP_URL: `smtp://petri:p%40ss%20word@127.0.0.1:${port}`,
      MAIL_FROM: 'Petri <petri@example.org>',
    },
    /** The link in the newest mail. */
    link: () => /^http\S+/m.exec(inbox.at(-1)?.text ?? '')?.[0],
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
