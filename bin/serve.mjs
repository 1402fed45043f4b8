#!/usr/bin/env node
// Serves the browser build to this computer only. It is plain JavaScript because it runs as installed.
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

// A browser keeps the ledger under the page's address. Another port would show an empty station.
const LEDGER_PORT = '8420';
const HOST = '127.0.0.1';
const BUILD = fileURLToPath(new URL('../dist', import.meta.url));
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const USAGE = `Usage: water-station-ledger [--port NUMBER]

Serves Water Station Ledger at http://${HOST}:${LEDGER_PORT}.
Each port has a ledger of its own, so leave --port out for the station's real one.`;

/**
 * @param {string} message
 * @returns {never}
 */
function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  try {
    return parseArgs({
      options: { port: { type: 'string', default: LEDGER_PORT }, help: { type: 'boolean', short: 'h' } },
    }).values;
  } catch (error) {
    return fail(`${/** @type {Error} */ (error).message}\n\n${USAGE}`);
  }
}

/** @param {string} port */
function serve(port) {
  if (!/^[1-9]\d*$/.test(port) || Number(port) > 65535) {
    fail(`The port must be a whole number from 1 to 65535, not "${port}".`);
  }
  if (!existsSync(join(BUILD, 'index.html'))) fail('The app is not built yet. Run: npm run build:web');

  const address = `http://${HOST}:${port}`;
  const files = sirv(BUILD, {
    single: true,
    etag: true,
    // Looks at the disk on each request, so that a rebuild needs no restart.
    dev: true,
    setHeaders(response, path) {
      if (HASHED_FILE.test(path)) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
    },
  });
  createServer(files)
    .on('error', (/** @type {NodeJS.ErrnoException} */ error) =>
      fail(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is taken. If Water Station Ledger is already running, open ${address}.\n` +
              'If not, close the program that uses the port and start again. ' +
              'Your records belong to this address, so no other port was tried.'
          : `Could not serve on port ${port}: ${error.message}`,
      ),
    )
    .listen(Number(port), HOST, () =>
      console.log(`Water Station Ledger is running at ${address}\nPress Ctrl+C to stop it.`),
    );
}

const options = readOptions();
if (options.help) console.log(USAGE);
else serve(options.port);
