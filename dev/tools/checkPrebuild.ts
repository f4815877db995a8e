// Holds the generated native projects to docs/privacy.md, and to what a phone needs to run them.
// It needs no phone SDK and no network.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { type AndroidConfig, XML } from 'expo/config-plugins';
import mavenPermissions from '@/plugins/mavenPermissions.json';
import { checkMissedAlerts } from './checkMissedAlerts';
import { linkedPackages } from './linkedPackages';

const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'app.daykeep.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION',
];

function read(...path: string[]): string {
  return readFileSync(join(...path), 'utf8');
}

function capturesOf(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}

/** As in Gradle's merger, a later manifest can remove what an earlier one asked for. */
async function mergePermissions(first: string[], manifests: string[]): Promise<string[]> {
  const merged = new Set(first);
  for (const path of manifests) {
    const { manifest } = (await XML.readXMLAsync({
      path,
    })) as AndroidConfig.Manifest.AndroidManifest;
    for (const { $ } of manifest['uses-permission'] ?? []) {
      if ($['tools:node'] === 'remove') merged.delete($['android:name']);
      else merged.add($['android:name']);
    }
  }
  return [...merged].sort();
}

/** Only Gradle fetches Maven artifacts, so what their manifests ask for comes from a table. */
function libraryPermissions(): Promise<string[]> {
  const folders = linkedPackages('android').map((name) => `node_modules/${name}/android`);
  function existing(file: string): string[] {
    return [...folders, 'node_modules/react-native/ReactAndroid']
      .map((folder) => join(folder, file))
      .filter(existsSync);
  }
  const scripts = ['build.gradle', 'build.gradle.kts'].flatMap(existing).map((file) => read(file));
  const fromMaven = Object.entries(mavenPermissions).flatMap(([artifact, permissions]) =>
    scripts.some((script) => script.includes(`${artifact}:`)) ? permissions : [],
  );
  return mergePermissions(fromMaven, existing('src/main/AndroidManifest.xml'));
}

async function checkAndroidPermissions(android: string): Promise<void> {
  const manifestOf = (variant: string) => join(android, 'app/src', variant, 'AndroidManifest.xml');
  const main = await mergePermissions(await libraryPermissions(), [manifestOf('main')]);
  assert.deepEqual(await mergePermissions(main, [manifestOf('release')]), RELEASE_PERMISSIONS);
  for (const variant of ['debug', 'debugOptimized']) {
    const permissions = await mergePermissions(main, [manifestOf(variant)]);
    assert(permissions.includes('android.permission.INTERNET'), `${variant} cannot reach Metro.`);
  }
  assert.match(read(manifestOf('main')), /SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"/);

  const documented = read('docs/privacy.md');
  for (const permission of RELEASE_PERMISSIONS) {
    const name = permission.split('.').at(-1);
    assert(documented.includes(`\`${name}\``), `docs/privacy.md does not explain ${name}.`);
  }
}

function checkAndroidStorage(android: string): void {
  const manifest = read(android, 'app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  const rules = read(android, 'app/src/main/res/xml/data_extraction_rules.xml');
  const [, cloud = ''] = rules.split('cloud-backup');
  assert.doesNotMatch(cloud, /<include/);
  for (const domain of ['root', 'file', 'database', 'sharedpref', 'external'])
    assert(cloud.includes(`<exclude domain="${domain}" path="."`), `The cloud gets ${domain}.`);
  const [, transfer = ''] = rules.split('device-transfer');
  assert.deepEqual(transfer.match(/<\w+ domain="\w+" path="."/g), [
    '<include domain="database" path="."',
    '<include domain="file" path="."',
  ]);
  assert.match(manifest, /expo\.modules\.updates\.ENABLED" android:value="false"/);
  assert(!existsSync(join(android, 'app/google-services.json')), 'Firebase is configured.');
  assert.match(read(android, 'gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
}

/** Prebuild advises expo-system-ui, but a DayNight theme follows the phone unless code pins it. */
function checkAndroidDarkMode(android: string): void {
  const main = join(android, 'app/src/main');
  const styles = read(main, 'res/values/styles.xml');
  assert.match(styles, /name="AppTheme" parent="Theme\.AppCompat\.DayNight/);
  assert.match(styles, /name="colorAccent">@color\/colorAccent</);
  for (const values of ['values', 'values-night']) {
    assert.match(read(main, 'res', values, 'colors.xml'), /name="colorAccent">#/);
  }
  assert.match(styles, /name="postSplashScreenTheme">@style\/AppTheme</);
  assert.match(read(main, 'AndroidManifest.xml'), /android:configChanges="[^"]*\buiMode\b/);
  for (const source of ['MainActivity.kt', 'MainApplication.kt']) {
    assert.doesNotMatch(read(main, 'java/app/daykeep', source), /NightMode/);
  }
}

function checkIos(ios: string): void {
  const keysOf = (plist: string) => capturesOf(plist, /<key>(.*?)<\/key>/g);
  const entitlements = read(ios, 'Daykeep.entitlements');
  assert.deepEqual(keysOf(entitlements), ['com.apple.developer.usernotifications.time-sensitive']);
  assert.match(entitlements, /<true\/>/);

  const info = read(ios, 'Info.plist');
  assert.deepEqual(
    keysOf(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSCameraUsageDescription', 'NSFaceIDUsageDescription'],
  );
  assert.match(info, /NSCameraUsageDescription<\/key>\s*<string>Daykeep uses the camera/);
  assert.match(info, /NSFaceIDUsageDescription<\/key>\s*<string>Daykeep uses Face ID/);
  assert.match(info, /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  assert.match(info, /NSAllowsLocalNetworking<\/key>\s*<true/, 'Debug cannot reach Metro.');
  // AsyncStorage keeps out of backups unless the last of these tells it otherwise.
  assert.doesNotMatch(
    info,
    /UIBackgroundModes|UIFileSharingEnabled|RCTAsyncStorageExcludeFromBackup/,
  );

  assert.match(read(ios, 'Supporting/Expo.plist'), /EXUpdatesEnabled<\/key>\s*<false/);
  assert.match(
    read(ios, 'AppDelegate.swift'),
    /didFinishLaunching[^]*\.documentDirectory[^]*isExcludedFromBackup = true[^]*return super\.application/,
  );
}

/** iOS 27 stops an app at launch unless a scene delegate makes its window. */
function checkIosScenes(ios: string): void {
  assert.match(
    read(ios, 'Info.plist'),
    /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  const appDelegate = read(ios, 'AppDelegate.swift');
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.match(appDelegate, /reactNativeFactory = factory/);
  assert.doesNotMatch(appDelegate, /UIWindow\(|startReactNative/);
}

function checkLeftToRight(android: string, ios: string): void {
  assert.match(read(android, 'app/src/main/AndroidManifest.xml'), /android:supportsRtl="false"/);
  assert.match(read(ios, 'Info.plist'), /ExpoLocalization_supportsRTL<\/key>\s*<false/);
  // On iOS this key turns right-to-left support on, even when it is false.
  assert.doesNotMatch(read(ios, 'Info.plist'), /ExpoLocalization_forcesRTL/);
}

async function main(): Promise<void> {
  const copy = mkdtempSync(join(tmpdir(), 'daykeep-prebuild-'));
  try {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(name, join(copy, name), { recursive: true });
    }
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
    execSync('npx expo prebuild --no-install', {
      cwd: copy,
      stdio: 'inherit',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
    const android = join(copy, 'android');
    await checkAndroidPermissions(android);
    checkAndroidStorage(android);
    checkAndroidDarkMode(android);
    await checkMissedAlerts(android);
    const ios = join(copy, 'ios/Daykeep');
    checkIos(ios);
    checkIosScenes(ios);
    checkLeftToRight(android, ios);
    console.log('The native projects pass every check.');
  } finally {
    rmSync(copy, { recursive: true });
  }
}

void main();
