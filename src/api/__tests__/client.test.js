import { once } from 'node:events';
import { createServer } from 'node:http';

import { apiClient, setApiUrl } from '../client';

let server;

async function startServer(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  setApiUrl(`http://127.0.0.1:${server.address().port}`);
}

function fetchBalance(config) {
  return apiClient.get('/balance', { adapter: 'http', proxy: false, ...config });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a request without a response fails with "Connection required"', async () => {
  await startServer(() => {});

  await expect(fetchBalance({ timeout: 10 })).rejects.toMatchObject({
    code: 'connection_required',
    message: 'Connection required',
    status: null,
  });
});

test("a proxy's error page becomes service_unavailable", async () => {
  await startServer((_request, response) => response.writeHead(502).end('<h1>Bad Gateway</h1>'));

  await expect(fetchBalance()).rejects.toMatchObject({ code: 'service_unavailable', status: 502 });
});

test('a 200 that is not JSON is a failure', async () => {
  await startServer((_request, response) => response.end('<h1>Wi-Fi login</h1>'));

  await expect(fetchBalance()).rejects.toMatchObject({ isRetryable: true });
});
