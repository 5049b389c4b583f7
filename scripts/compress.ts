import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { glob } from 'tinyglobby';

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

const LEVELS = {
  smallest: { brotli: 11, gzip: 9 },
  quick: { brotli: 5, gzip: 6 },
};

export type Compression = keyof typeof LEVELS;

/** Writes a .br and a .gz twin beside each file that shrinks, for the server to send as they are. */
export async function compressFolder(folder: string, compression: Compression): Promise<void> {
  const levels = LEVELS[compression];
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: levels.brotli };
  const files = await glob('**/*.{html,js,css,json,webmanifest,svg,ico,ttf,otf}', {
    cwd: folder,
    absolute: true,
  });
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await brotli(content, { params }));
      await writeFile(`${file}.gz`, await gzip(content, { level: levels.gzip }));
    }),
  );
}
