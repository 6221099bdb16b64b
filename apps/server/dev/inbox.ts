import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { MailDev } from 'maildev';

// The inbox holds sign-in links, and would listen on every interface by default.
const LOOPBACK = '127.0.0.1';

export interface Inbox {
  smtpUrl: string;
  /** The page that shows the mail, and the root of its JSON API. */
  webUrl: string;
  stop(): Promise<void>;
}

/** A real SMTP server that keeps all mail. A port that is not given is any free one. */
export async function startInbox({ smtpPort = 0, webPort = 0 } = {}): Promise<Inbox> {
  const mailDirectory = await mkdtemp(join(tmpdir(), 'stepjam-mail-'));
  const maildev = new MailDev({
    ip: LOOPBACK,
    smtp: smtpPort,
    webIp: LOOPBACK,
    web: webPort,
    mailDirectory,
    silent: true,
  });
  const { smtp, api } = await maildev.start();

  return {
    smtpUrl: `smtp://${LOOPBACK}:${smtp.getPort()}`,
    webUrl: `http://${LOOPBACK}:${api?.getAddress()?.port}`,

    async stop() {
      await maildev.stop();
      await rm(mailDirectory, { recursive: true });
    },
  };
}
