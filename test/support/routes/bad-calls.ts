import fc from 'fast-check';
import { START } from '../parts';
import type { Call } from './call';
import type { Field } from './fields';

/** Controls, halves of surrogate pairs, letters that cannot be seen, and the syntax of other things. */
const ODD_TEXT = [
  ...['\0', '\u001b[2J', '\u0085', '\r\nBcc: x@example.com', '\ud800', '\udfff', '\uffff'],
  ...['\u200b', '\u202e', '\u0301', '🦐', 'İ', '٣', ' ', "'; --", '"', '\\', '%', '../', '<b>'],
];
const WORDS = ['', 'null', 'NaN', 'Infinity', '1e400', '0x10', '__proto__', 'constructor'];
const NUMBERS = [0, -1, 0.1 + 0.2, 1e-7, 5e-324, 100_000, 2 ** 31, 2 ** 53, 1e21, -1e308];
const DAYS = [
  ...['2027-02-29', '2027-04-31', '2027-13-01', '2027-00-00', '2027-1-9', '20270109'],
  ...['0000-01-01', '2000-01-01', '2099-12-31', '9999-12-31', '+275760-09-13', '-000001-01-01'],
];
const TIMES = [
  ...['T00:00:00Z', 'T24:00:00Z', 'T23:59:60Z', 'T12:00Z', 'T12:00:00', 'T12:00:00+99:99'],
  ...['T00:00:00+23:59', 'T23:59:59-23:59', `T12:00:00.${'9'.repeat(400)}Z`],
];
// An invalid byte, an overlong NUL, and a lone surrogate as some encoders write it.
const NOT_UTF8 = ['ff', 'c080', 'eda080'].map((hex) => Buffer.from(hex, 'hex'));

const oneOf = <Value>(values: Value[]) => fc.constantFrom(...values);
const join = (...parts: fc.Arbitrary<string>[]) => fc.tuple(...parts).map((all) => all.join(''));

const badNumber = fc.oneof(oneOf(NUMBERS), oneOf(NUMBERS), fc.double());
const anyValue = fc.oneof(
  oneOf<unknown>([undefined, null, true, [], {}, [[]], [null], ['a', 'b'], { toString: 1 }]),
  oneOf<unknown>([...WORDS, ...NOT_UTF8, 'a'.repeat(5000)]),
  oneOf(ODD_TEXT),
  badNumber,
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Close enough to a good value to get past a careless check. */
function nearMiss(good: unknown): fc.Arbitrary<unknown> {
  if (typeof good === 'number') return badNumber;
  if (Array.isArray(good)) return fc.array(fc.oneof(oneOf(good), anyValue), { maxLength: 3 });
  if (typeof good !== 'string') return anyValue;
  if (/^\d{4}-\d\d-\d\d$/.test(good)) return oneOf(DAYS);
  if (/^\d{4}-\d\d-\d\dT/.test(good)) {
    return join(fc.oneof(oneOf(DAYS), fc.constant(good.slice(0, 10))), oneOf(TIMES));
  }
  return fc
    .tuple(fc.nat(good.length), oneOf(ODD_TEXT))
    .map(([at, odd]) => good.slice(0, at) + odd + good.slice(at));
}

/** Well formed, with the keys of every list, but with one kind of key spoiled. */
const badCursor = fc
  .constantFrom('id', 'number', 'day', 'instant')
  .chain((kind) => {
    const good = { id: 'a', number: 1002, day: '2027-01-09', instant: START };
    return nearMiss(good[kind]).map((bad) => ({ ...good, [kind]: bad }));
  })
  .map(({ id, number, day, instant }) => ({
    ...{ id, number, awaiting: 'answer', deliveryDate: day, dueDate: day, harvestDay: day },
    ...{ createdAt: instant, cutoffAt: instant, issuedAt: instant, sentAt: instant },
  }))
  .map((place) => Buffer.from(JSON.stringify(place)).toString('base64url'));

export function withBadField({ name, good, set }: Field): fc.Arbitrary<Call> {
  return fc.oneof(name.endsWith('.cursor') ? badCursor : nearMiss(good), anyValue).map(set);
}

const BROKEN_JSON = [
  ...['{', '{"a":1,}', '\ufeff{}', '1e999', '{"__proto__":{"role":"operator"}}'],
  ...['{"constructor":{"prototype":{}}}', '['.repeat(20_000) + ']'.repeat(20_000)],
];

export function withBadBody(call: Call): fc.Arbitrary<Call> {
  const good = JSON.stringify(call.body ?? {});
  const text = fc.oneof(
    oneOf([...BROKEN_JSON, good.replace(/(?<=":)[\d.]+/g, '1e999')]),
    fc.nat(good.length - 1).map((length) => good.slice(0, length)),
  );
  const bytes = fc.oneof(text, fc.uint8Array()).map((content) => Buffer.from(content));
  return fc.oneof(bytes, anyValue).map((body) => ({ ...call, body }));
}

const HEADERS = {
  authorization: ['Bearer', 'Bearer  a b', 'Basic YTpi', `Bearer ${'a'.repeat(8000)}`],
  'content-type': ['text/plain', 'multipart/form-data', 'application/json; charset=utf-16', ';'],
  'content-length': ['0', '1', '99999999999999999999'],
  'content-encoding': ['gzip'],
  'accept-encoding': ['*;q=0', 'gzip;q=', ',;=', '__proto__'],
  'if-none-match': ['*', 'W/"', '""'],
  'idempotency-key': ['', 'a'.repeat(256), 'ÿ\t%'],
  'x-forwarded-for': ['unknown', '192.0.2.999', '2001:db8::%', ',,'],
  range: ['bytes=9-1', 'bytes=99999999-'],
};

// Node's parser turns away a header with any other byte, before the server sees it.
const headerText = fc.stringMatching(/^[\t -~\u0080-\u00ff]*$/);

export function withBadHeader(call: Call): fc.Arbitrary<Call> {
  return oneOf(Object.entries(HEADERS)).chain(([name, values]) =>
    fc
      .oneof(oneOf(values), headerText)
      .map((value) => ({ ...call, headers: { ...call.headers, [name]: value } })),
  );
}
