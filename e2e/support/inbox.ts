import { promisify } from 'node:util';

import { expect } from '@playwright/test';
import MailDev from 'maildev';

import { findFreePort } from './ports';

export interface Email {
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

/** Starts an SMTP sink on loopback. */
export async function startInbox() {
  const port = await findFreePort();
  const emails: Email[] = [];
  const mailServer = new MailDev({ ip: '127.0.0.1', smtp: port, disableWeb: true, silent: true });
  mailServer.on('new', (email: Email) => emails.push(email));
  await promisify(mailServer.listen)();

  const findEmails = (recipient: string, subjectPattern = /./) =>
    emails.filter(
      ({ to, subject }) => to[0]?.address === recipient && subjectPattern.test(subject),
    );

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    findEmails,
    /** Resolves to the newest matching email once more than previousCount emails match. */
    async waitForEmail(recipient: string, subjectPattern?: RegExp, previousCount = 0) {
      await expect
        .poll(() => findEmails(recipient, subjectPattern).length)
        .toBeGreaterThan(previousCount);
      return findEmails(recipient, subjectPattern).at(-1)!;
    },
    stop: () => promisify(mailServer.close)(),
  };
}

/** Returns the first URL in the plain text body whose path starts with /web/<section>/. */
export function findLink(email: Email, section: 'invites' | 'status' | 'trips') {
  const match = email.text.match(new RegExp(`http://\\S+/web/${section}/([\\w-]+)`));
  if (!match) throw new Error(`email "${email.subject}" has no /web/${section}/ link`);
  return { url: match[0], token: match[1]! };
}
