import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';
import { settings } from '../config/settings.js';
import { newId } from '../platform/defineModel.js';
import { log } from '../platform/log.js';

async function writeToDataFolder(mail) {
  const composer = nodemailer.createTransport({ streamTransport: true, newline: 'unix' });
  const { message } = await composer.sendMail(mail);
  const folder = path.join(settings.DATA_DIR, 'mail');
  const name = `${newId()}.eml`;
  // Written beside the folder and moved in, so that a reader never sees half a mail.
  const draft = path.join(settings.DATA_DIR, name);
  await mkdir(folder, { recursive: true });
  await writeFile(draft, message, { mode: 0o600 });
  await rename(draft, path.join(folder, name));
  if (log.isLevelEnabled('info')) console.log(`Mail to ${mail.to}: ${mail.subject}`);
}

/** Sends `{ to, subject, text, … }` by SMTP where that is set, else to a file and the console. */
export async function sendMail(message) {
  const mail = { from: settings.MAIL_FROM, ...message };
  if (settings.SMTP_URL) await nodemailer.createTransport(settings.SMTP_URL).sendMail(mail);
  else await writeToDataFolder(mail);
}
