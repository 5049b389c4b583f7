import { PDFiumLibrary } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import { assert } from 'vitest';
import type { Client } from './client';

const pdfium = PDFiumLibrary.init();

/** Reads a PDF with Chromium's own engine: each page's text, on one line, and its size in points. */
export async function readPdf(content: Uint8Array) {
  const document = await (await pdfium).loadDocument(content);
  const pages = [...document.pages()].map((page) =>
    page.getText().replace(/\s+/g, ' ').normalize(),
  );
  const { originalWidth, originalHeight } = document.getPage(0).getOriginalSize();
  document.destroy();
  return { pages, text: pages.join(' '), size: [originalWidth, originalHeight] };
}

/** What a scanner reads from the first page's pixels, at 144 to the inch. */
export async function scanPdf(content: Uint8Array): Promise<string | undefined> {
  const document = await (await pdfium).loadDocument(content);
  const { data, width, height } = await document.getPage(0).render({ scale: 2, render: 'bitmap' });
  document.destroy();
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export async function download(client: Client, path: string): Promise<Buffer> {
  const answer = await client.send('GET', path);
  assert(
    answer.headers['content-type'] === 'application/pdf',
    `${path} answered ${answer.statusCode}`,
  );
  return answer.rawPayload;
}
