import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** The raw text of each mail that local mode wrote to this address, oldest first. */
export async function readMail(dataDir, address) {
  const folder = path.join(dataDir, 'mail');
  const names = (await readdir(folder).catch(() => [])).sort();
  const mails = await Promise.all(names.map((name) => readFile(path.join(folder, name), 'utf8')));
  return mails.filter((mail) => /^To:\s+(.*)$/m.exec(mail)[1].includes(address));
}

export async function readSignInCode(dataDir, address) {
  const mails = await readMail(dataDir, address);
  return mails.map((mail) => /^Subject: .*code is (\d{6})/m.exec(mail)?.[1]).findLast(Boolean);
}
