import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CONFIGURATION = ['app.config.js', 'package.json', 'assets', 'plugins', 'targets'];
const IOS_APP = 'ios/PayPerMinuteExpert';

let project;
const read = (file) => readFile(path.join(project, file), 'utf8');

// Prebuild rewrites package.json and leaves two large folders, so it runs in a copy.
before(async () => {
  project = await mkdtemp(path.join(tmpdir(), 'phone-projects-'));
  for (const name of CONFIGURATION) {
    await cp(path.join(ROOT, 'mobile', name), path.join(project, name), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  const expo = path.join(ROOT, 'node_modules/expo');
  const template = path.join(expo, 'template.tgz');
  await promisify(execFile)(
    process.execPath,
    [path.join(expo, 'bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: project,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APPLE_TEAM_ID: 'ABCDE12345',
      },
    },
  );
});

after(() => rm(project, { recursive: true, force: true }));

test('the Android project asks for what calls, sharing and the calendar need', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"\/>/g),
  ].map(([, name]) => name);
  const needed = [
    ...['CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'MANAGE_OWN_CALLS'],
    ...['POST_NOTIFICATIONS', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MEDIA_PROJECTION'],
    ...['READ_CALENDAR', 'WRITE_CALENDAR'],
  ];
  assert.deepEqual(
    needed.filter((name) => !asked.includes(name)),
    [],
  );
  assert.ok(!asked.includes('SYSTEM_ALERT_WINDOW'));
  assert.match(manifest, /android\.speech\.RecognitionService/);
  assert.match(await read('android/gradle.properties'), /^android\.minSdkVersion=26$/m);
  assert.match(
    await read('android/app/src/main/java/app/payperminute/expert/MainApplication.kt'),
    /super\.onCreate\(\)\s+.*enableMediaProjectionService = true/,
  );
});

test('the iOS project has its own usage texts and the background modes of a call', async () => {
  const plist = await read(`${IOS_APP}/Info.plist`);
  const texts = Object.fromEntries(
    [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.+)</g)].map((match) =>
      match.slice(1),
    ),
  );
  const needed = [
    'Camera',
    'Microphone',
    'SpeechRecognition',
    'PhotoLibrary',
    'CalendarsFullAccess',
    'LocalNetwork',
  ];
  assert.deepEqual(
    needed.filter((name) => !texts[name]),
    [],
  );
  const stockTexts = Object.values(texts).filter((text) => text.includes('PRODUCT_NAME'));
  assert.deepEqual(stockTexts, []);
  const [, modes] = /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/s.exec(plist);
  assert.deepEqual(modes.match(/(?<=<string>)\w+/g).sort(), ['audio', 'voip']);
});

test('the iOS project has a screen-sharing extension in the app’s group', async () => {
  const group = /group\.app\.payperminute\.expert</;
  const extension = /app\.payperminute\.expert\.screenshare/;
  assert.match(await read(`${IOS_APP}.xcodeproj/project.pbxproj`), extension);
  assert.match(await read(`${IOS_APP}/Info.plist`), extension);
  assert.match(await read(`${IOS_APP}/PayPerMinuteExpert.entitlements`), group);
  assert.match(await read('ios/.targets/ScreenShare/generated.entitlements'), group);
  assert.match(await read('targets/screen-share/Info.plist'), /broadcast-services-upload/);
});
