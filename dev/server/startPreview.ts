import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import memoize from 'lodash/memoize';
import { runMetro } from 'metro';
import { startFeedbackServer } from './feedbackServer';
import { loadPreviewConfig } from './metroConfig';
import { BUNDLE_PATHS } from './metroRoutes';
import { createRequestHandler } from './requestHandler';

const HOST = '127.0.0.1';

function parsePort(value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > 65_535) {
    throw new RangeError(`PORT must be an integer from 0 to 65535, received "${value}"`);
  }
  return Number(value);
}

/** Resolves the server's origin. Port 0 selects a free port. */
async function bindPort(server: Server, port: number): Promise<string> {
  await once(server.listen(port, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`port ${port} is in use; set PORT to another port`)
      : error;
  });
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

async function startBackends(): Promise<RequestListener> {
  const feedbackUrl = process.env.DATABASE_URL ? await startFeedbackServer() : null;
  console.log(
    feedbackUrl === null
      ? 'DATABASE_URL is not set, so feedback goes to an in-memory fake.'
      : 'Feedback goes through the feedback server to the database at DATABASE_URL.',
  );
  console.log('Building the preview. The first build can take a minute.');
  const metroServer = await runMetro(await loadPreviewConfig(), {
    watch: true,
    waitForBundler: true,
  });
  return createRequestHandler(metroServer, feedbackUrl);
}

async function buildBundle(url: string): Promise<void> {
  const response = await fetch(url);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(JSON.parse(body).message);
  }
}

async function startPreview(): Promise<void> {
  // The port is bound first, so that a conflict is reported at once. Early requests wait for Metro.
  const getRequestHandler = memoize(startBackends);
  const server = createServer(async (request, response) => {
    const handleRequest = await getRequestHandler();
    handleRequest(request, response);
  });
  const origin = await bindPort(server, parsePort(process.env.PORT || '8081'));
  await getRequestHandler();
  await Promise.all(BUNDLE_PATHS.map(path => buildBundle(origin + path)));
  console.log(`Trundle preview: ${origin}`);
}

// A signal's default action skips the `exit` event, which stops the feedback server.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}

startPreview().catch((error: Error) => {
  console.error(`The preview failed to start: ${error.message}`);
  process.exit(1);
});
