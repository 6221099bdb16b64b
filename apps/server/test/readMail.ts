import { z } from 'zod';

const POLL_EVERY_MS = 50;
const TIMEOUT_MS = 45_000;

const mailSchema = z.object({
  subject: z.string(),
  text: z.string(),
  html: z.string(),
  headers: z.record(z.string(), z.unknown()),
  envelope: z.object({ to: z.array(z.object({ address: z.string() })) }),
});
export type ReceivedMail = z.infer<typeof mailSchema>;

/** All that the inbox holds for an address, oldest first. */
export async function readMail(inboxUrl: string, address: string): Promise<ReceivedMail[]> {
  const response = await fetch(`${inboxUrl}/api/email`);
  const all = z.array(mailSchema).parse(await response.json());
  return all.filter(({ envelope }) => envelope.to.some((to) => to.address === address));
}

/** Waits for the first mail to an address with such a subject, or for a later one by its index. */
export async function waitForMail(
  inboxUrl: string,
  address: string,
  subject: RegExp,
  index = 0,
): Promise<ReceivedMail> {
  const deadline = Date.now() + TIMEOUT_MS;

  while (Date.now() < deadline) {
    const received = await readMail(inboxUrl, address);
    const mail = received.filter((candidate) => subject.test(candidate.subject))[index];
    if (mail) return mail;

    await new Promise((resolve) => setTimeout(resolve, POLL_EVERY_MS));
  }

  throw new Error(`No mail like ${subject} reached ${address}.`);
}

/** The address that the mail's button opens. */
export function linkIn(mail: ReceivedMail): string {
  return find(/^https?:\/\/\S+$/m, mail.text);
}

export function tokenIn(mail: ReceivedMail): string {
  return find(/[^/]+$/, linkIn(mail));
}

export function codeIn(mail: ReceivedMail): string {
  return find(/^[0-9A-Z]{4}( [0-9A-Z]{4})+$/m, mail.text);
}

function find(pattern: RegExp, text: string): string {
  const found = pattern.exec(text)?.[0];
  if (!found) throw new Error(`Nothing like ${pattern} is in: ${text}`);
  return found;
}
