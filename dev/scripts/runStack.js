// Runs the API, the worker, the stand-in server and the preview until one exits or SIGINT arrives.
// With --test, runs Playwright's stack: an empty database and the built preview.

const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const { PassThrough } = require('node:stream');
const { concurrently } = require('concurrently');
const waitOn = require('wait-on');

const accounts = require('../accounts.json');
const { PROJECT_ROOT, getDevStackSettings, getTestStackSettings } = require('./stackSettings');

const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const STARTUP_TIMEOUT_MS = 120_000;

const isTestStack = process.argv.includes('--test');
const stack = isTestStack ? getTestStackSettings() : getDevStackSettings();

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

async function checkPortIsFree(settingName) {
  const port = Number(stack.environment[settingName]);
  const server = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    const variableName = isTestStack ? `E2E_${settingName}` : settingName;
    exitWithError(`Cannot listen on port ${port} (${error.code}). Free it or set ${variableName}.`);
  }
  server.close();
}

function prepareDatabase() {
  if (!fs.existsSync(PYTHON_PATH)) {
    exitWithError('server/.venv is missing. Install the server packages as README.md describes.');
  }
  const flags = isTestStack ? ['--reset', '--empty'] : [];
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare', ...flags], {
    cwd: SERVER_DIRECTORY,
    env: stack.environment,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
}

/** Forwards the processes' output until Ctrl-C, which only produces shutdown messages. */
function createOutputStream() {
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  process.once('SIGINT', () => outputStream.unpipe().resume());
  return outputStream;
}

function startProcesses() {
  const { API_HOST = '127.0.0.1', API_PORT } = stack.environment;
  const serverCommands = {
    api: `.venv/bin/gunicorn -c gunicorn.conf.py -b ${API_HOST}:${API_PORT} -w 1 --log-level warning dev.wsgi:app`,
    worker: '.venv/bin/celery --quiet -A dev.worker worker --concurrency 2 --beat',
    'stand-ins': '.venv/bin/python -m dev stand-ins',
  };
  const viteCommand = isTestStack ? 'preview' : 'dev';
  const commands = [
    ...Object.entries(serverCommands).map(([name, command]) => ({
      name,
      command,
      cwd: SERVER_DIRECTORY,
    })),
    {
      name: 'preview',
      command: `node_modules/.bin/vite ${viteCommand} -c dev/preview/vite.config.mjs -l warn`,
      cwd: PROJECT_ROOT,
    },
  ];

  return concurrently(
    commands.map((entry) => ({
      ...entry,
      command: `exec ${entry.command}`,
      env: stack.environment,
    })),
    { killOthersOn: ['failure', 'success'], outputStream: createOutputStream() },
  );
}

function waitUntilReady() {
  return waitOn({
    resources: [
      `${stack.apiUrl}/health`,
      `${stack.standInUrl}/health`,
      `tcp:127.0.0.1:${stack.environment.PREVIEW_PORT}`,
    ],
    proxy: false,
    timeout: STARTUP_TIMEOUT_MS,
  });
}

function printSummary() {
  console.log(`\nLeadlight is ready at ${stack.previewUrl}`);
  if (!isTestStack) {
    console.log(`  Email:    ${accounts.users.owner.email}`);
    console.log(`  Password: ${accounts.password}`);
    console.log(`  API:      ${stack.apiUrl}`);
    console.log(`  Console:  http://localhost:${stack.environment.API_PORT}/dev/console`);
  }
  console.log('Press Ctrl-C to stop.\n');
}

async function runStack() {
  await Promise.all(['API_PORT', 'STAND_IN_PORT', 'PREVIEW_PORT'].map(checkPortIsFree));
  prepareDatabase();
  fs.mkdirSync(stack.environment.PREVIEW_BUILD_DIRECTORY, { recursive: true });

  const { commands, result } = startProcesses();
  waitUntilReady().then(printSummary, (error) => {
    console.error(error.message);
    commands.forEach((command) => command.kill());
  });
  await result.then(
    () => process.exit(0),
    () => exitWithError('The stack stopped because a process failed. Its output is above.'),
  );
}

runStack();
