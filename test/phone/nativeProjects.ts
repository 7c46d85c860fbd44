import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import lockfile from '../../package-lock.json';

const PROJECT_ROOT = resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets'];

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

function runPrebuild(directory: string, variant: string): void {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    stdio: 'pipe',
    env: {
      ...process.env,
      APP_VARIANT: variant,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

/** The permissions left once Gradle has merged the installed packages' manifests into the app's. */
async function listMergedPermissions(appManifest: AndroidConfig.Manifest.AndroidManifest) {
  const libraryManifests = await Promise.all(
    Object.keys(lockfile.packages)
      .map((packagePath) => join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );
  const entries = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

/** Runs `expo prebuild` in a temporary copy, with `variant` as APP_VARIANT, and reads the result. */
export async function generateNativeProjects(variant: string) {
  const directory = mkdtempSync(join(tmpdir(), 'tempo-prebuild-'));
  try {
    runPrebuild(directory, variant);
    const manifest = await readAndroidManifestAsync(
      await AndroidConfig.Paths.getAndroidManifestAsync(directory),
    );
    const readText = (path: string) => readFileSync(resolve(directory, path), 'utf8');
    return {
      android: {
        application: getMainApplicationOrThrow(manifest),
        permissions: await listMergedPermissions(manifest),
        buildScript: readText('android/app/build.gradle'),
        gradleProperties: readText('android/gradle.properties'),
      },
      ios: {
        infoPlist: plist.parse(readText(IOSConfig.Paths.getInfoPlistPath(directory))),
        xcodeProject: readText(IOSConfig.Paths.getPBXProjectPath(directory)),
        podfile: readText('ios/Podfile'),
      },
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export type NativeProjects = Awaited<ReturnType<typeof generateNativeProjects>>;
