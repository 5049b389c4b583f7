import { markdownTable } from 'markdown-table';

/** As much of JSON Schema as the API uses. */
export interface Shape {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  anyOf?: Shape[];
  items?: Shape;
  properties?: Record<string, Shape>;
  required?: string[];
  description?: string;
  default?: unknown;
  minimum?: number;
  exclusiveMinimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

const FORMATS: Record<string, string> = { date: 'day', 'date-time': 'instant' };

const choicesOf = (shape: Shape): Shape[] => shape.anyOf?.flatMap(choicesOf) ?? [shape];

function typeOf(shape: Shape): string {
  const record = shape.$ref?.split('/').at(-1);
  const values = shape.enum ?? ('const' in shape && [shape.const]);
  if (record) return `[${record}](#${record.toLowerCase()})`;
  if (shape.anyOf) return choicesOf(shape).map(typeOf).join(' or ');
  if (values) return values.map((value) => `\`${value}\``).join(', ');
  if (shape.items) return `list${limitsOf(shape)} of ${typeOf(shape.items)}`;
  return FORMATS[shape.format ?? ''] ?? [shape.type].flat().join(' or ') + limitsOf(shape);
}

function limitsOf(shape: Shape): string {
  const limits = [
    shape.minimum !== undefined && `from ${shape.minimum}`,
    shape.exclusiveMinimum !== undefined && `above ${shape.exclusiveMinimum}`,
    shape.maximum && `up to ${shape.maximum}`,
    shape.maxLength && `up to ${shape.maxLength} characters`,
    shape.maxItems && `up to ${shape.maxItems}`,
  ].filter(Boolean);
  return limits.length > 0 ? ` (${limits.join(' ')})` : '';
}

function rowsOf({ properties = {}, required = [] }: Shape, prefix = ''): string[][] {
  return Object.entries(properties).flatMap(([name, field]) => {
    const fallback = field.default === undefined ? '' : `, by default \`${field.default}\``;
    const row = [
      `\`${prefix}${name}${required.includes(name) ? '' : '?'}\``,
      typeOf(field) + fallback,
      field.description ?? '',
    ];
    const inner = choicesOf(field).flatMap((choice) =>
      rowsOf(choice.items ?? choice, `${prefix}${name}${choice.items ? '[]' : ''}.`),
    );
    return [row, ...inner];
  });
}

/** A few words where they are enough, and otherwise a table of the fields. */
export function describeShape(shape: Shape): string {
  if (shape.anyOf) return shape.anyOf.map(describeShape).join('\n\nOr: ');
  if (!shape.properties) return `${typeOf(shape)}.`;

  const rows = rowsOf(shape);
  const noted = rows.some(([, , note]) => note);
  if (rows.length <= 2 && !noted)
    return `${rows.map(([name, type]) => `${name}: ${type}`).join('; ')}.`;
  const table = [['Field', 'Type', 'Notes'], ...rows].map((row) => row.slice(0, noted ? 3 : 2));
  return `\n\n${markdownTable(table)}`;
}
