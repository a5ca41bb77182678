// A mutation is `{ keyPath, json }`. The value is JSON text, because 1e999 and deep nesting cannot be serialised.
import fc from 'fast-check';

const NESTING_DEPTH = 7000;
const UNKNOWN_ID = '"00000000-0000-4000-8000-000000000000"';

function serializeValues(values) {
  return values.map((value) => JSON.stringify(value));
}

const NUMBERS = ['0', '-1', '1.5', '2147483648', '9007199254740991', '1e308', '1e999', '5e-324'];
const TEXTS = serializeValues(['', ' ', 'a\0b', '\ud800', `%_\\'"{},`, '😀'.repeat(900)]);
const DATES = serializeValues(['0000-01-01', '9999-12-31', '2027-02-30']);
const INSTANTS = serializeValues([
  '0000-01-01T00:00:00.000Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T24:00:60Z',
]);
const BOUNDS = serializeValues(['-90,-180,90,180', '90,180,-90,-180', '0,0,5e-324,5e-324', 'NaN,,1e999,0']);
const NESTED_ARRAYS = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const WRONG_TYPES = ['true', '["a","b"]', '{"__proto__":{"length":1},"toString":0}', NESTED_ARRAYS];

// A cursor encodes a sort key, in one of these two shapes.
const CURSORS = [...NUMBERS, ...INSTANTS, ...DATES, '"a\\u0000b"', '"\\ud800"', 'null']
  .flatMap((json) => [json, `[${json},${UNKNOWN_ID}]`])
  .map((sortKey) => `"${Buffer.from(sortKey).toString('base64url')}"`);

const VALUES_BY_NAME = { cursor: CURSORS, bounds: BOUNDS };
const VALUES_BY_FORMAT = {
  date: DATES,
  'date-time': INSTANTS,
  uuid: [UNKNOWN_ID, '"a\\u0000b"', '"\\ud800"'],
};
const VALUES_BY_TYPE = {
  integer: NUMBERS,
  number: NUMBERS,
  object: ['{}', '{', `{"undeclared":${NESTED_ARRAYS}}`],
  array: ['[]', NESTED_ARRAYS],
};

/** Includes the extremes that the schema allows, since those pass validation. */
function listBoundaryValues({ keyPath, schema }) {
  const declaredValues = [schema.minimum, schema.maximum, ...(schema.enum ?? [])];
  if (schema.maxLength) declaredValues.push('अ'.repeat(schema.maxLength));
  return [
    ...serializeValues(declaredValues.filter((value) => value !== undefined)),
    ...(VALUES_BY_NAME[keyPath.at(-1)] ?? []),
    ...(VALUES_BY_FORMAT[schema.format] ?? VALUES_BY_TYPE[schema.type] ?? TEXTS),
  ];
}

/** Every boundary value of every input, as one list of mutations per request. */
export function listSingleMutations({ inputs }) {
  return inputs.flatMap((input) =>
    [...listBoundaryValues(input), 'null'].map((json) => [{ keyPath: input.keyPath, json }]),
  );
}

const randomJsonArbitrary = fc
  .oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.double(), fc.maxSafeInteger(), fc.date())
  .map((value) => JSON.stringify(value));

/** Mutates up to three inputs of one request. */
export function createMutationsArbitrary({ inputs }) {
  const mutationArbitraries = inputs.map((input) =>
    fc.record({
      keyPath: fc.constant(input.keyPath),
      json: fc.oneof(
        { arbitrary: fc.constantFrom(...listBoundaryValues(input)), weight: 2 },
        fc.constantFrom(...WRONG_TYPES),
        randomJsonArbitrary,
      ),
    }),
  );
  return fc.array(fc.oneof(...mutationArbitraries), { minLength: 1, maxLength: 3 });
}
