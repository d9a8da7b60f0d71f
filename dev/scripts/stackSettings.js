const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/leadlight_dev';

function createStackSettings({ databaseName, environment }) {
  return {
    databaseName,
    apiUrl: `http://127.0.0.1:${environment.API_PORT}`,
    standInUrl: `http://127.0.0.1:${environment.STAND_IN_PORT}`,
    // WebAuthn accepts localhost as a relying party, but not an IP address.
    previewUrl: `http://localhost:${environment.PREVIEW_PORT}`,
    environment: {
      ...process.env,
      ...environment,
      PREVIEW_BUILD_DIRECTORY: path.join(PROJECT_ROOT, 'build', databaseName, 'preview'),
    },
  };
}

/** The addresses and environment of the stack that `npm run dev` starts. */
function getDevStackSettings() {
  const { API_PORT = '8000', STAND_IN_PORT = '8001', PREVIEW_PORT = '5173' } = process.env;
  return createStackSettings({
    databaseName: 'leadlight_dev',
    environment: { API_PORT, STAND_IN_PORT, PREVIEW_PORT },
  });
}

/**
 * The addresses and environment of Playwright's stack. It resets its database, so it takes only
 * the server from DATABASE_URL, never the database name.
 */
function getTestStackSettings() {
  const {
    DATABASE_URL = DEFAULT_DATABASE_URL,
    E2E_DATABASE_NAME = 'leadlight_e2e',
    E2E_API_PORT = '8090',
    E2E_STAND_IN_PORT = String(Number(E2E_API_PORT) + 1),
    E2E_PREVIEW_PORT = '5190',
  } = process.env;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = E2E_DATABASE_NAME;

  return createStackSettings({
    databaseName: E2E_DATABASE_NAME,
    environment: {
      DATABASE_URL: databaseUrl.href,
      API_PORT: E2E_API_PORT,
      STAND_IN_PORT: E2E_STAND_IN_PORT,
      PREVIEW_PORT: E2E_PREVIEW_PORT,
    },
  });
}

module.exports = { PROJECT_ROOT, getDevStackSettings, getTestStackSettings };
