import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const OUTPUT_DIRECTORY = '.cache/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** Prints only the command's warnings and errors. Throws if it fails. */
function runCommand(command: string, args: string[]): void {
  execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function isForbiddenSource(sourcePath: string): boolean {
  return FORBIDDEN_DIRECTORIES.some(directory =>
    sourcePath.startsWith(path.resolve(directory) + path.sep),
  );
}

function checkBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  runCommand('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Metro's cache is shared between checkouts, and its entries contain absolute paths.
    '--reset-cache',
    // As in Gradle's and Xcode's Hermes builds.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const forbiddenSources = sources.filter(isForbiddenSource);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains ${forbiddenSources.join(', ')}`,
    );
  }

  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

/** Generates the native interfaces of the billing module and of every linked library. */
function checkCodegen(): void {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
  runCommand('react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${outputPath}`,
  ]);
  console.log(`codegen: wrote ${outputPath}`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
// One at a time, because loading Metro's configuration empties NativeWind's shared cache.
PLATFORMS.forEach(checkBundle);
checkCodegen();
