import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@desktide/backend/core/mail';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const SENDER = 'Desktide <no-reply@desktide.test>';

export interface Inbox {
  url: string;
  close(): Promise<void>;
}

export function codeIn(mail: Mail): string | undefined {
  return /\d{6}/.exec(mail.text)?.[0];
}

/** A real SMTP server on a free loopback port. It hands over each mail before it tells the sender "sent". */
export async function startInbox(onMail: (mail: Mail) => void): Promise<Inbox> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text });
        done();
      }, done);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
