import { format, resolveConfig } from 'prettier';
import { fromRoot } from '../paths';
import { toMarkdown } from './markdown';
import { describeApi } from './open-api';

interface ReferenceFile {
  path: string;
  content: string;
}

async function formatted(name: string, text: string): Promise<ReferenceFile> {
  const path = fromRoot('docs', name);
  return { path, content: await format(text, { ...(await resolveConfig(path)), filepath: path }) };
}

export async function referenceFiles(): Promise<ReferenceFile[]> {
  const openApi = await describeApi();
  return [
    await formatted('api.md', toMarkdown(JSON.parse(openApi))),
    await formatted('openapi.json', openApi),
  ];
}
