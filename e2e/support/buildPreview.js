import { execSync } from 'node:child_process';

import { PROJECT_ROOT, getTestStackSettings } from '../../dev/scripts/stackSettings';

export default function buildPreview() {
  execSync('node_modules/.bin/vite build -c dev/preview/vite.config.mjs -l warn', {
    cwd: PROJECT_ROOT,
    env: getTestStackSettings().environment,
    stdio: 'inherit',
  });
}
