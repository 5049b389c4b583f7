import { readFileSync } from 'node:fs';
import { markdownTable } from 'markdown-table';
import { describeShape, type Shape } from './fields';

interface Content {
  content?: Record<string, { schema: Shape }>;
}

interface Operation {
  summary: string;
  description?: string;
  tags: [string];
  'x-access': string[];
  parameters?: {
    in: string;
    name: string;
    required: boolean;
    description?: string;
    schema: Shape;
  }[];
  requestBody?: Content;
  responses: Record<string, Content>;
}

export interface OpenApi {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Shape> };
}

type Call = Operation & { name: string };

const CALLERS: Record<string, string> = { 'signing-in': 'anyone', 'signed-in': 'anyone signed in' };

const callersOf = (call: Call): string =>
  call['x-access'].map((who) => CALLERS[who] ?? who).join(', ');
const jsonOf = (part?: Content): Shape | undefined => part?.content?.['application/json']?.schema;

function parametersOf(call: Call, place: string): Shape | undefined {
  const found = call.parameters?.filter((parameter) => parameter.in === place) ?? [];
  if (found.length === 0) return undefined;
  const fields = found.map(({ name, schema, description }) => [name, { ...schema, description }]);
  const required = found.filter((parameter) => parameter.required).map(({ name }) => name);
  return { properties: Object.fromEntries(fields), required };
}

function describeCall(call: Call): string[] {
  const parts = {
    Query: parametersOf(call, 'query'),
    Headers: parametersOf(call, 'header'),
    Body: jsonOf(call.requestBody),
    Answer: jsonOf(call.responses[200]),
  };
  return [
    `### ${call.name}`,
    `${call.summary}. ${call.description ?? ''}`,
    `**Who:** ${callersOf(call)}.`,
    ...Object.entries(parts).flatMap(([part, shape]) =>
      shape ? `**${part}:** ${describeShape(shape)}` : [],
    ),
  ];
}

function indexOf(calls: Call[]): string {
  const rows = calls.map((call) => {
    const anchor = call.name.toLowerCase().replace(' ', '-').replace(/[/:]/g, '');
    return [`[${call.name}](#${anchor})`, callersOf(call), call.summary];
  });
  return markdownTable([['Call', 'Who', 'Does'], ...rows]);
}

export function toMarkdown({ paths, components }: OpenApi): string {
  const declared = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      name: `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    })),
  );
  const groups = declared.map(({ tags }) => tags[0]);
  const calls = declared.toSorted((a, b) => groups.indexOf(a.tags[0]) - groups.indexOf(b.tags[0]));
  const records = Object.entries(components.schemas).sort(([a], [b]) => (a < b ? -1 : 1));
  return [
    readFileSync(new URL('introduction.md', import.meta.url), 'utf8'),
    '## Calls',
    indexOf(calls),
    ...calls.flatMap(describeCall),
    '## Records',
    ...records.flatMap(([name, shape]) => [`### ${name}`, describeShape(shape)]),
  ].join('\n\n');
}
