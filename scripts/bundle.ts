/** Builds the release bundle of index.js for each platform, and compiles it to Hermes bytecode. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { assertNoDevSources } from './assertNoDevSources';

const OUTPUT_DIRECTORY = 'build';
const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--reset-cache',
      // Gradle and Xcode also pass unminified code to hermesc.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    { stdio: 'inherit' }
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for platform=${process.platform}`);
  }
  // -w disables warnings, which hermesc prints for each global that React Native installs.
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' }
  );
}

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  fs.mkdirSync(path.dirname(bundlePath), { recursive: true });
  createBundle(platform, bundlePath, sourceMapPath);
  const sourceMap: { sources: string[] } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  assertNoDevSources(sourceMap.sources, process.cwd());
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${fs.statSync(bytecodePath).size} bytes`);
}
