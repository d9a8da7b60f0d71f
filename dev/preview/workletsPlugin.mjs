import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

const PLUGIN_VERSION = require('react-native-worklets/package.json').version;
const SOURCE_FILE = /\.jsx?$/;
const PACKAGE_WITHOUT_WORKLETS =
  /node_modules\/(?!@gorhom|react-native-(gesture-handler|keyboard-controller|reanimated|sortables|worklets))/;
const WORKLET_MARKER =
  /['"]worklet['"]|useAnimated|useDerivedValue|react-native-(gesture-handler|reanimated|worklets)/;

async function compileWorklets(code, filename) {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    retainLines: true,
  });
  return result.code;
}

/** Runs the worklets Babel plugin, the slowest build step, and caches its output by content. */
export function createWorkletsPlugin(cacheDirectory) {
  mkdirSync(cacheDirectory, { recursive: true });

  async function transformModule(code, filename) {
    const hash = createHash('sha256').update([PLUGIN_VERSION, filename, code].join('\0'));
    const cachePath = path.join(cacheDirectory, hash.digest('hex'));
    if (!existsSync(cachePath)) {
      // The rename is atomic, so a concurrent build never reads a partial file.
      const temporaryPath = `${cachePath}.${randomUUID()}`;
      writeFileSync(temporaryPath, await compileWorklets(code, filename));
      renameSync(temporaryPath, cachePath);
    }
    return { code: readFileSync(cachePath, 'utf8'), map: null };
  }

  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: SOURCE_FILE, exclude: PACKAGE_WITHOUT_WORKLETS },
        code: WORKLET_MARKER,
      },
      handler: transformModule,
    },
  };
}
