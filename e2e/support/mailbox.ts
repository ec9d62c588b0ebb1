/** The SMTP server runs in Playwright's main process, so mail reaches the tests through files. */
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect} from '@playwright/test';
import {startMailServer} from '../../dev/scripts/mailServer';

const getMailPath = (recipient?: string, subject?: string) =>
  join(
    String(process.env.MAIL_DIRECTORY),
    encodeURIComponent(`${recipient} ${subject}`),
  );

export const startMailbox = async () => {
  const directory = await mkdtemp(join(tmpdir(), 'prontia-mail-'));
  const smtpServer = await startMailServer(0, ({to, subject, text = ''}) =>
    writeFile(getMailPath(to?.[0].address, subject), text),
  );
  Object.assign(process.env, {
    MAIL_DIRECTORY: directory,
    MAIL_FROM: 'prontia@example.com',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: (smtpServer.server.address() as AddressInfo).port,
    SMTP_SECURITY: 'none',
  });
  return async () => {
    await new Promise<void>(resolve => smtpServer.close(resolve));
    await rm(directory, {recursive: true});
  };
};

/** Returns the text of the message once it has arrived. */
export const waitForMail = async (recipient: string, subject: string) => {
  const readText = () =>
    readFile(getMailPath(recipient, subject), 'utf8').catch(() => '');
  await expect.poll(readText).not.toBe('');
  return readText();
};
