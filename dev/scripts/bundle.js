// Builds the release bundles, checks that they hold no development code and compiles them to
// Hermes bytecode.

const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT } = require('./stackSettings');

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

function runCommand(executablePath, commandArguments) {
  const { error, status } = spawnSync(executablePath, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
  });
  if (status !== 0) {
    console.error(error?.message ?? `${executablePath} exited with status ${status}.`);
    process.exit(1);
  }
}

function createBundle(platform, bundlePath) {
  runCommand('node_modules/.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function findDevelopmentModules(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources
    .map((source) => path.relative(PROJECT_ROOT, source))
    .filter((source) => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]));
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
}

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.js');
  const bytecodePath = path.join(OUTPUT_DIRECTORY, platform, 'index.hbc');
  fs.mkdirSync(path.dirname(bundlePath), { recursive: true });

  createBundle(platform, bundlePath);
  const developmentModules = findDevelopmentModules(bundlePath);
  if (developmentModules.length > 0) {
    console.error(`The ${platform} bundle contains ${developmentModules.join(', ')}.`);
    process.exit(1);
  }
  compileBytecode(bundlePath, bytecodePath);

  const sizeInMegabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(PROJECT_ROOT, bytecodePath)}: ${sizeInMegabytes} MB`);
}
