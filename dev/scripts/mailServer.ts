import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';
import PostalMime, {type Email} from 'postal-mime';
import {SMTPServer} from 'smtp-server';

/** Starts a real SMTP server on loopback that passes each message to `onMail` and relays none. */
export const startMailServer = async (
  port: number,
  onMail: (mail: Email) => unknown,
): Promise<SMTPServer> => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, acknowledge) {
      buffer(stream)
        .then(message => PostalMime.parse(message))
        .then(onMail)
        .then(() => acknowledge(), acknowledge);
    },
  });
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return smtpServer;
};
