import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build';
const MAX_BYTECODE_BYTES = 7_200_000;
const UNSHIPPED_PATH_PATTERN = /^(dev|e2e|server)\/|^(src|packages)\/.*(\/testing\/|\.test\.)/;

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildJavaScript(platform: string, bundlePath: string): void {
  // As in the Gradle and Xcode release builds, minification is left to the Hermes compiler.
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...options, ...outputs], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertOnlyShippedSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const unshippedPaths = sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => UNSHIPPED_PATH_PATTERN.test(source));
  if (unshippedPaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${unshippedPaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`;
  execFileSync(compilerPath, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

function assertBytecodeSize(bytecodePath: string): void {
  const { size } = statSync(bytecodePath);
  console.log(`${bytecodePath}: ${(size / 1e6).toFixed(2)} MB`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildJavaScript(platform, bundlePath);
  assertOnlyShippedSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  assertBytecodeSize(bytecodePath);
}
