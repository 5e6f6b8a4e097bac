// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['android', 'ios'];
const BYTES_PER_MEGABYTE = 1_000_000;
const BYTECODE_LIMIT_MEGABYTES = 6.5;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const ENTRY_FILE = 'index.js';
const XCODE_PROJECT_PATH = 'ios/Backsoon.xcodeproj/project.pbxproj';
const HERMESC_PATH_BY_HOST = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

const resolveModule = createRequire(import.meta.url).resolve;

/** @type {(executablePath: string, args: string[]) => string} */
function runCommand(executablePath, args) {
  return execFileSync(executablePath, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}

/** @type {(moduleName: string, args: string[]) => string} */
function runNodeModule(moduleName, args) {
  return runCommand(process.execPath, [resolveModule(moduleName), ...args]);
}

/** @type {(filePath: string) => object} */
function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** @type {(message: string) => void} */
function reportFailure(message) {
  console.error(`FAIL ${message}`);
  process.exitCode = 1;
}

/** @type {(platform: string) => { bundlePath: string, sourceMapPath: string }} */
function buildReleaseBundle(platform) {
  const outputDirectory = path.resolve('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, { recursive: true });
  // Gradle and Xcode also leave minification to hermesc.
  runNodeModule('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${path.resolve(ENTRY_FILE)}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return { bundlePath, sourceMapPath };
}

/** @type {(platform: string, bundlePath: string) => void} */
function checkBytecodeSize(platform, bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(resolveModule(HERMESC_PATH_BY_HOST[process.platform]), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = statSync(bytecodePath).size / BYTES_PER_MEGABYTE;
  const summary = `${platform}: bytecode is ${megabytes.toFixed(2)} MB`;
  if (megabytes < BYTECODE_LIMIT_MEGABYTES) {
    console.log(summary);
  } else {
    reportFailure(`${summary}, expected < ${BYTECODE_LIMIT_MEGABYTES} MB`);
  }
}

/** @type {(platform: string, sourceMapPath: string) => void} */
function checkBundledSources(platform, sourceMapPath) {
  const { sources } = readJson(sourceMapPath);
  // Sources have the form /src/file.ts. In any other form, the loop would miss them.
  if (!sources.includes(`/${ENTRY_FILE}`)) {
    reportFailure(`${platform}: ${sourceMapPath} does not list ${ENTRY_FILE}`);
  }
  for (const source of sources) {
    const [, topDirectory] = source.split('/');
    if (DEVELOPMENT_DIRECTORIES.includes(topDirectory)) {
      reportFailure(`${platform}: the release bundle contains ${source}`);
    }
  }
}

/** @type {(command: string, platform: string) => object} */
function queryAutolinking(command, platform) {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(runNodeModule('expo/bin/autolinking', args));
}

/** @type {(platform: string, packageNames: string[]) => void} */
function checkAutolinking(platform, packageNames) {
  const expoConfig = queryAutolinking('resolve', platform);
  const nativeConfig = queryAutolinking('react-native-config', platform);
  const linkedNames = new Set([
    ...expoConfig.modules.map(({ packageName }) => packageName),
    ...Object.keys(nativeConfig.dependencies),
  ]);
  const unlinkedNames = packageNames.filter(name => !linkedNames.has(name));
  if (unlinkedNames.length === 0) {
    console.log(`${platform}: ${packageNames.length} native packages autolink`);
  } else {
    reportFailure(`${platform}: not autolinked: ${unlinkedNames.join(', ')}`);
  }
}

/** @type {(packageName: string) => boolean} */
function hasNativeCode(packageName) {
  return PLATFORMS.some(platform =>
    existsSync(path.join('node_modules', packageName, platform)),
  );
}

/**
 * Gradle reads the version from package.json, but Xcode keeps its own copy.
 * @type {(expectedVersion: string) => void}
 */
function checkXcodeVersion(expectedVersion) {
  const project = readFileSync(XCODE_PROJECT_PATH, 'utf8');
  for (const [, version] of project.matchAll(/MARKETING_VERSION = (.+);/g)) {
    if (version !== expectedVersion) {
      reportFailure(
        `ios: MARKETING_VERSION is ${version}, expected ${expectedVersion}`,
      );
    }
  }
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const packageJson = readJson('package.json');
const nativePackageNames = Object.keys(packageJson.dependencies).filter(
  hasNativeCode,
);

checkXcodeVersion(packageJson.version);
for (const platform of PLATFORMS) {
  checkAutolinking(platform, nativePackageNames);
  const { bundlePath, sourceMapPath } = buildReleaseBundle(platform);
  checkBundledSources(platform, sourceMapPath);
  checkBytecodeSize(platform, bundlePath);
}
