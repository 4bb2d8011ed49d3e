import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { inRoot } from './commands.js';
import { filesUnder } from './files.js';

const GLYPHS = '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
const SHARED_SCRIPT = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
const LARGEST_PREFETCHED_BYTES = 300_000;
const NOTHING = /^$/;

const requireInApp = createRequire(inRoot('mobile/package.json'));

async function rewrite(file, change) {
  await writeFile(file, change(await readFile(file, 'utf8')));
}

/** Leaves the shared script and the screens' chunks for mobile/src/firstPage.web.js to load. */
const deferLaterCode = (folder) =>
  rewrite(path.join(folder, 'index.html'), (page) => {
    const [script, shared] = page.match(SHARED_SCRIPT);
    const chunks = filesUnder(path.join(folder, path.dirname(shared)))
      .filter((file) => statSync(file).size < LARGEST_PREFETCHED_BYTES)
      .map((file) => `${path.posix.dirname(shared)}/${path.basename(file)}`)
      .filter((address) => !page.includes(address));
    const meta = `<meta name="later-code" content="${[shared, ...chunks].join(' ')}" />`;
    return page.replace(script, '').replace('</head>', `${meta}</head>`);
  });

/** The characters of the icons whose names the app's source holds, filled and in outline. */
function iconsInUse() {
  const glyphs = requireInApp(GLYPHS);
  const words = filesUnder(inRoot('mobile/src'), NOTHING).flatMap(
    (file) => readFileSync(file, 'utf8').match(/(?<=['"`])[a-z-]+(?=['"`])/g) ?? [],
  );
  const names = words.flatMap((word) => [word, `${word}-outline`]);
  const used = new Set(names.filter((name) => Object.hasOwn(glyphs, name)));
  return String.fromCodePoint(...[...used].map((name) => glyphs[name]));
}

/** Cuts the font down, and names it by its new content, since browsers keep it for good. */
async function trimIconFont(folder) {
  const files = filesUnder(folder, NOTHING);
  const whole = files.find((file) => /Ionicons\.\w+\.ttf$/.test(file));
  const font = await requireInApp('subset-font')(await readFile(whole), iconsInUse());
  const name = `Ionicons.${createHash('md5').update(font).digest('hex')}.ttf`;
  await rm(whole);
  await writeFile(path.join(path.dirname(whole), name), font);
  for (const script of files.filter((file) => file.endsWith('.js'))) {
    await rewrite(script, (code) => code.replaceAll(path.basename(whole), name));
  }
}

/** Takes out of an exported web app what its first page does not need. */
export async function trimWebBuild(folder) {
  await deferLaterCode(folder);
  await trimIconFont(folder);
}
