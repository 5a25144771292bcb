import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export type SendMail = (mail: { to: string; subject: string; text: string }) => Promise<unknown>;

/** Over SMTP if that is set up. Otherwise each mail becomes a file, whose path is printed. */
export function createMailer({ smtpUrl, mailFrom, dataDir, publicUrl }: Settings): SendMail {
  if (smtpUrl) {
    // A reset link is as good as a password, so a deployed server sends it only encrypted.
    const transport = createTransport({ url: smtpUrl, requireTLS: Boolean(publicUrl) });
    return (mail) => transport.sendMail({ from: mailFrom, ...mail });
  }
  return async ({ to, subject, text }) => {
    const folder = join(dataDir, 'mail');
    const file = join(folder, `${Date.now()}-${randomUUID().slice(0, 8)}.txt`);
    await mkdir(folder, { recursive: true });
    await writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}`, { mode: 0o600 });
    console.log(`A mail has been written to ${file}`);
  };
}
