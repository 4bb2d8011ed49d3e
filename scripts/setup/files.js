import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Every file under a folder, sorted, leaving out files and folders whose name matches `skip`. */
export function filesUnder(folder, skip = /^node_modules$/) {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skip.test(entry.name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(file, skip) : [file];
    })
    .sort();
}
