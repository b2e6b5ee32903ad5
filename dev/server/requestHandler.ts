import type { RequestListener, ServerResponse } from 'node:http';
import { createProxyMiddleware } from 'http-proxy-middleware';
import type { MetroServer } from 'metro';
import { SCENARIO_NAMES } from '../scenarios';
import { METRO_ROUTES } from './metroRoutes';

function sendBody(response: ServerResponse, status: number, type: string, body: string): void {
  response.writeHead(status, { 'Content-Type': `${type}; charset=utf-8` }).end(body);
}

/** `feedbackUrl` is the origin of the feedback server, or null when feedback goes to the fake. */
export function createRequestHandler(
  metroServer: MetroServer,
  feedbackUrl: string | null,
): RequestListener {
  const proxyFeedback = feedbackUrl && createProxyMiddleware({ target: feedbackUrl });
  const configScript = `window.hasFeedbackServer = ${feedbackUrl !== null};`;

  return (request, response) => {
    const [path = '/'] = (request.url ?? '/').split('?');
    const metroUrl = METRO_ROUTES.get(path);

    if (metroUrl !== undefined) {
      request.url = metroUrl;
      metroServer.processRequest(request, response, error =>
        sendBody(response, 500, 'text/plain', `Metro cannot serve ${path}: ${error}`),
      );
    } else if (path === '/scenarios.json') {
      sendBody(response, 200, 'application/json', JSON.stringify(SCENARIO_NAMES));
    } else if (path === '/config.js') {
      sendBody(response, 200, 'text/javascript', configScript);
    } else if (path === '/feedback' && proxyFeedback) {
      proxyFeedback(request, response);
    } else {
      sendBody(response, 404, 'text/plain', 'Not found');
    }
  };
}
