/** Input generated from a zod schema: mostly what it allows, up to its edges, with something odd here and there. */
import fc from 'fast-check';
import { z } from 'zod';

const ODD_TEXT = [
  '',
  ' ',
  '\u0000',
  'a\u0000@b.c',
  '\ud83d',
  'a\x1d\x1eb',
  '\\u0000',
  `"),('\\`,
  '%_:*&|!<->',
  '../..',
  'null',
];
const ODD_NUMBERS = [0, -1, 0.5, 1e-320, 1e21, 1e300, 2 ** 31, 2 ** 53 - 1, 2 ** 53, -(2 ** 53)];

export const odd = fc.oneof(
  fc.constantFrom(...ODD_TEXT, ...ODD_NUMBERS, 'x'.repeat(300), '0000-00-00', '2027-02-30', undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

/** By field name: values that no schema can tell, such as an account's own address. */
export type Hints = Record<string, fc.Arbitrary<unknown>>;

function textOf({ format, pattern, minLength = 0, maxLength = 200 }) {
  if (format === 'uuid') return fc.uuid();
  const any = fc.oneof(
    fc.string({ unit: 'binary', minLength, maxLength }),
    fc.constantFrom(...ODD_TEXT, 'x'.repeat(maxLength)),
  );
  if (!pattern) return any;
  try {
    return fc.stringMatching(new RegExp(pattern));
  } catch {
    // fast-check cannot follow lookaheads.
    return any;
  }
}

function allowedBy(schema, hints: Hints): fc.Arbitrary<unknown> {
  const inner = (part, hint?: fc.Arbitrary<unknown>) => {
    const allowed = allowedBy(part, hints);
    const usual = hint ? fc.oneof({ weight: 3, arbitrary: hint }, allowed) : allowed;
    return fc.oneof({ weight: 12, arbitrary: usual }, odd);
  };
  const { type, anyOf, oneOf, minimum, maximum, properties = {}, required = [] } = schema;
  if ('const' in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (anyOf ?? oneOf) return fc.oneof(...(anyOf ?? oneOf).map((option) => allowedBy(option, hints)));
  if (type === 'string') return textOf(schema);
  if (type === 'integer')
    return fc.integer({ min: minimum ?? Number.MIN_SAFE_INTEGER, max: maximum ?? Number.MAX_SAFE_INTEGER });
  // JSON has no -0.
  if (type === 'number')
    return fc.double({ min: minimum, max: maximum, noNaN: true }).map((value) => value + 0);
  if (type === 'boolean') return fc.boolean();
  if (type === 'null') return fc.constant(null);
  if (type === 'array')
    return fc.array(inner(schema.items ?? {}), {
      minLength: schema.minItems ?? 0,
      maxLength: Math.min(schema.maxItems ?? Infinity, (schema.minItems ?? 0) + 4),
    });
  if (type !== 'object') return odd;
  return fc.record(
    Object.fromEntries(Object.entries(properties).map(([name, part]) => [name, inner(part, hints[name])])),
    { requiredKeys: required },
  );
}

export const nearly = (schema: z.ZodType, hints: Hints = {}) =>
  allowedBy(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), hints);
