import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { startServer } from '../support/server';
import { tempFolder } from '../support/temp-folder';

const PAGE = '<!doctype html><title>Tidecall</title>';
const SCRIPT = '/_expo/static/js/entry-0a1b.js';

async function startWithWebApp(env?: Record<string, string>) {
  const webRoot = tempFolder();
  mkdirSync(join(webRoot, '_expo/static/js'), { recursive: true });
  writeFileSync(join(webRoot, 'index.html'), PAGE);
  writeFileSync(join(webRoot, SCRIPT), 'start()');
  writeFileSync(join(webRoot, `${SCRIPT}.gz`), gzipSync('start()'));
  const { app } = await startServer({ env, parts: { webRoot } });
  return (url: string) => app.inject({ url, headers: { 'accept-encoding': 'br, gzip' } });
}

test('every page address gets the app, checked afresh each time', async () => {
  const get = await startWithWebApp();
  for (const url of ['/', '/index.html', '/order/42', '/order/42/', '/sign-in?from=a.b']) {
    const { statusCode, body, headers } = await get(url);
    expect([statusCode, body, headers['cache-control']], url).toEqual([200, PAGE, 'no-cache']);
  }
});

test('a hashed file comes compressed, to be kept for good', async () => {
  const get = await startWithWebApp();
  expect((await get(SCRIPT)).headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
  });
});

test('a missing file or call is a 404, never the app', async () => {
  const get = await startWithWebApp();
  for (const url of ['/_expo/static/js/old.js', '/assets/font', '/logo.png', '/api', '/api/x']) {
    const { statusCode, headers } = await get(url);
    expect(statusCode, url).toBe(404);
    expect(headers['cache-control'] ?? '').not.toContain('immutable');
  }
});

test('only our own scripts run, and only an https address insists on https', async () => {
  const onLan = (await (await startWithWebApp())('/order/42')).headers;
  expect(onLan['content-security-policy']).toContain("script-src 'self';");
  expect(onLan['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(onLan).not.toHaveProperty('strict-transport-security');

  const get = await startWithWebApp({ PUBLIC_URL: 'https://market.example.com' });
  for (const { headers } of [await get('/'), await get('/api/health')]) {
    expect(headers['content-security-policy']).toContain('upgrade-insecure-requests');
    expect(headers).toHaveProperty('strict-transport-security');
    expect(headers['x-content-type-options']).toBe('nosniff');
  }
});

test('with nothing set, a page loads only from its own server and no other site can frame it', async () => {
  const { headers } = await (await startWithWebApp())('/');
  expect(String(headers['content-security-policy']).split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "object-src 'none'",
      "base-uri 'none'",
      "form-action 'self'",
      "frame-ancestors 'self'",
    ]),
  );
  expect(headers['content-security-policy']).not.toMatch(/\*|https?:|unsafe-eval/);
  expect(headers).toMatchObject({
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test("a bad address gives no 5xx, and nothing from outside the app's folder", async () => {
  const webRoot = join(tempFolder(), 'web');
  mkdirSync(webRoot);
  writeFileSync(join(webRoot, 'index.html'), PAGE);
  writeFileSync(join(webRoot, '../beside.txt'), 'Not part of the app');
  const { app } = await startServer({ parts: { webRoot } });

  const outside = ['/..%2fbeside.txt', '/%2e%2e%2fbeside.txt', '/..%5cbeside.txt'];
  const malformed = [
    '/%00.js',
    '/%ff',
    '/%ed%a0%80',
    `/${'a'.repeat(5000)}.js`,
    '/index.html/a.js',
  ];
  for (const url of [...outside, ...malformed, '/', '/order/42']) {
    for (const headers of [
      {},
      { range: 'bytes=999-' },
      { 'if-match': '"a"' },
      { 'accept-encoding': ';,q' },
    ]) {
      const { statusCode, body } = await app.inject({ url, headers });
      expect.soft(statusCode, `${url.slice(0, 30)} ${JSON.stringify(headers)}`).toBeLessThan(500);
      expect.soft(body).not.toContain('Not part of the app');
    }
  }
});
