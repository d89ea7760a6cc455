import { buildTestServer } from '../test/support/server';

const IDENTIFIER_PATTERN = /secret|127\.0\.0\.1|203\.0\.113\.7/;
const HEADERS = {
  authorization: 'Bearer secret',
  cookie: 'session=secret',
  'content-type': 'application/json',
  'user-agent': 'secret',
  'x-forwarded-for': '203.0.113.7',
};

async function sendRequest(method, path, body) {
  const { server, logLines } = buildTestServer({ trustProxy: '127.0.0.1' });
  server.post('/failure', () => {
    throw Object.assign(new Error('GET /tokens/secret failed'), { config: { token: 'secret' } });
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const startLineCount = logLines.length;
  const response = await fetch(url + path, { method, headers: HEADERS, body });
  const responseText = await response.text();
  await server.close();
  return { responseText, log: logLines.slice(startLineCount).join('') };
}

it.each([
  { statusCode: 200, method: 'GET', path: '/health?token=secret' },
  { statusCode: 400, method: 'GET', path: '/v1/fixtures?season=secret' },
  { statusCode: 404, method: 'GET', path: '/logos/secret.png' },
  { statusCode: 404, method: 'GET', path: '/secret' },
  { statusCode: 400, method: 'POST', path: '/failure', body: '{"token": secret' },
  { statusCode: 500, method: 'POST', path: '/failure', body: '{"token": "secret"}' },
])(
  'logs the $statusCode of $method $path with no address, header or token',
  async ({ statusCode, method, path, body }) => {
    const { log } = await sendRequest(method, path, body);

    expect(log).toContain(`"statusCode":${statusCode}`);
    expect(log).not.toMatch(IDENTIFIER_PATTERN);
  },
);

it('logs where an error was thrown', async () => {
  const { log } = await sendRequest('POST', '/failure', '{}');

  expect(log).toContain('logging.test.ts');
});

it('keeps the message of an internal error from the client', async () => {
  const { responseText } = await sendRequest('POST', '/failure', '{}');

  expect(JSON.parse(responseText).message).toBe('The server could not complete the request');
});
