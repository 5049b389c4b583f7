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
