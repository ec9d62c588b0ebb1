/** Runs the steps of a native build that need neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative} from 'node:path';
import {dependencies} from '../../package.json';
import {listDevelopmentSources, measurePackages} from './sourceMaps';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const API_URL = 'https://api.example.com';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const ANDROID_ONLY_PACKAGES = ['react-native-vision-camera-barcode-scanner'];
const LISTED_PACKAGE_COUNT = 12;
const BUNDLE_DIRECTORY = 'build/native';

const codegenDirectory = mkdtempSync(join(tmpdir(), 'prontia-native-'));

/** Returns the command's output, which is printed only if it fails. */
const runCommand = (command: string, commandArguments: string[]): string => {
  const {status, stdout, stderr} = spawnSync(command, commandArguments, {
    encoding: 'utf8',
    env: {...process.env, API_URL},
  });
  assert(status === 0, `${command} failed:\n${stdout}${stderr}`);
  return stdout;
};

const runReactNative = (...commandArguments: string[]): string =>
  runCommand('node_modules/.bin/react-native', commandArguments);

const formatSize = (byteCount: number): string =>
  `${(byteCount / 1e6).toFixed(2)} MB`;

const checkAutolinking = (): void => {
  const config = JSON.parse(runReactNative('config'));
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const listUnlinkedPackages = (platform: Platform): string[] =>
    nativePackages.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );

  assert.deepEqual(listUnlinkedPackages('android'), []);
  assert.deepEqual(listUnlinkedPackages('ios'), ANDROID_ONLY_PACKAGES);
  console.log(`autolinking: ${nativePackages.length} packages`);
};

const checkCodegen = (platform: Platform): void => {
  const outputPath = join(codegenDirectory, platform);
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  );
  const headers = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  }).filter(path => path.endsWith('.h'));
  assert(headers.length > 0, `Codegen wrote no header for ${platform}`);
  console.log(`${platform} codegen: ${headers.length} headers`);
};

const checkBundle = (platform: Platform): void => {
  const bundlePath = join(BUNDLE_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative(
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    ...process.argv.slice(2),
  );
  const bundle = readFileSync(bundlePath, 'utf8');
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sourceMap.sources.map((path: string) => relative('.', path));
  assert(sources.includes('App.tsx'), 'The source map lacks App.tsx');
  assert.deepEqual(listDevelopmentSources(sources), []);
  assert(bundle.includes(API_URL), `The ${platform} bundle lacks API_URL`);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  console.log(
    `${platform} bundle: ${formatSize(statSync(bundlePath).size)} minified, ${formatSize(statSync(bytecodePath).size)} of bytecode`,
  );
  measurePackages(bundle, sources)
    .slice(0, LISTED_PACKAGE_COUNT)
    .forEach(([name, size]) => console.log(`  ${formatSize(size)}  ${name}`));
};

try {
  mkdirSync(BUNDLE_DIRECTORY, {recursive: true});
  checkAutolinking();
  PLATFORMS.forEach(checkCodegen);
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(codegenDirectory, {recursive: true});
}
