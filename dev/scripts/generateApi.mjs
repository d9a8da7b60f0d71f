// Writes the OpenAPI file and the app's API types. With --check, fails if either is out of date.

import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { PROJECT_ROOT } from './stackSettings.js';

const specification = execFileSync('.venv/bin/python', ['-m', 'dev', 'openapi'], {
  cwd: path.join(PROJECT_ROOT, 'server'),
  encoding: 'utf8',
  maxBuffer: Infinity,
});
const types = astToString(await generateTypes(JSON.parse(specification)));

const contentsByPath = {
  'server/openapi.json': specification,
  'src/api/schema.d.ts': COMMENT_HEADER + types,
};

for (const [relativePath, content] of Object.entries(contentsByPath)) {
  const absolutePath = path.join(PROJECT_ROOT, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(absolutePath, content);
  } else if (readFileSync(absolutePath, 'utf8') !== content) {
    console.error(`${relativePath} is out of date. Run npm run api:generate.`);
    process.exitCode = 1;
  }
}
