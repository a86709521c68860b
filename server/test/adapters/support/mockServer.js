import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createMockFetch } from './mockOptions.js';

/** A response that never arrives. */
export const NO_RESPONSE = Symbol('no response');

function writeResponse(response, { status = 200, headers = {}, json, text }) {
  const contentType = json ? 'application/json' : 'text/html';
  response.writeHead(status, { 'content-type': contentType, ...headers });
  response.end(json ? JSON.stringify(json) : text);
}

/**
 * Starts a loopback server for the current test. `setResponses(route, ...responses)` answers the
 * requests whose "METHOD /path" starts with `route`, in order, and repeats the last response.
 */
export async function startMockServer({ createServer } = http) {
  const requests = [];
  const responsesByRoute = new Map();
  const sockets = new Set();

  const server = createServer(async (request, response) => {
    const route = `${request.method} ${request.url}`;
    requests.push({ route, headers: request.headers, body: await readText(request) });
    const match = [...responsesByRoute].findLast(([prefix]) => route.startsWith(prefix));
    const queue = match?.[1] ?? [{ status: 501 }];
    const mockResponse = queue.length > 1 ? queue.shift() : queue[0];
    if (mockResponse !== NO_RESPONSE) writeResponse(response, mockResponse);
  });
  server.on('connection', (socket) => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;

  function closeConnections() {
    for (const socket of sockets) socket.destroy();
  }

  onTestFinished(() => {
    closeConnections();
    server.close();
  });

  return {
    baseUrl,
    closeConnections,
    getConnectionCount: () => sockets.size,
    setResponses: (route, ...responses) => responsesByRoute.set(route, responses),
    listRequests: (route = '') => requests.filter((request) => request.route.startsWith(route)),
    fetchFromMock: createMockFetch(baseUrl),
  };
}
