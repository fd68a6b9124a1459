import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps each address's latest message. */
export async function startSmtpInbox(port = 0) {
  const messages = new Map<string, string>();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) messages.set(address, message);
      accept();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.server.address() as AddressInfo;

  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    messages,
    codeFor(email: string) {
      const code = messages.get(email)?.match(/^Subject: (\d{6})/m)?.[1];
      if (!code) throw new Error(`No code was sent to ${email}.`);
      return code;
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
