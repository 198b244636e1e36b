/** JSON text that `JSON.stringify` cannot make. */
class RawJson {
  constructor(readonly text) {}
}
const raw = text => new RawJson(text);

export function toJson(value) {
  const raws = [];
  const marked = JSON.stringify(value, (_key, item) =>
    item instanceof RawJson ? `@raw${raws.push(item.text) - 1}` : item,
  );
  return marked.replace(/"@raw(\d+)"/g, (_, index) => raws[index]);
}

const DEPTH = 15_000;
export const DEEP_ARRAY = raw('['.repeat(DEPTH) + ']'.repeat(DEPTH));
export const DEEP_OBJECT = raw(`${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`);

const OF_TYPE = {
  string: ['ten'],
  number: [7, raw('1e999')],
  boolean: [true],
  array: [[[]], DEEP_ARRAY],
  object: [{ toString: 1 }, DEEP_OBJECT],
};
const UNSTORABLE = ['a\0b', 'a\ud800b'];
const NOT_DATES = [
  '',
  '2030-02-30',
  '2030-13-01',
  '2030-6-3',
  '0000-01-01',
  '9999-12-31',
  '+275760-09-13',
];
const MALFORMED = {
  date: [...NOT_DATES, '2030-06-03T10:00:00Z'],
  'date-time': [
    ...NOT_DATES.map(date => `${date}T10:00:00Z`),
    '2030-06-20',
    '2030-06-20T10:00:00',
    '2030-06-20T25:00:00Z',
    '2030-06-20T10:00:00+99:00',
  ],
  email: ['', 'nobody', 'a@b.example\r\nbcc: c@d.example'],
};
const EXTREME = {
  date: ['1900-01-01', '2199-12-31', '2032-02-29', '2030-10-27'],
  'date-time': [
    '1900-01-01T00:00:00+23:45',
    '2199-12-31T23:45:00-23:45',
    '1970-01-01T00:00:00Z',
    '2030-10-27T02:30:00+02:00',
    '2030-06-20T10:00:00.123456789Z',
  ],
};
const ODD_TEXT = [
  '',
  ' ',
  'constructor',
  '__proto__',
  `%_\\'";--`,
  '=1+1\r\n<b>',
  '\u202e\u0301🛩️',
  'İß',
];

const typeOf = ({ type }) => (type === 'integer' ? 'number' : type);

function outOfRange(schema) {
  const { minimum, maximum, maxLength, maxItems, format } = schema;
  switch (typeOf(schema)) {
    case 'number':
      return [
        ...[minimum - 1, maximum + 1].filter(Number.isFinite),
        ...[raw('1e999'), -1e308, 2 ** 63],
        ...(schema.type === 'integer' ? [30.5] : []),
      ];
    case 'string':
      return [
        ...UNSTORABLE,
        ...(MALFORMED[format] ?? []),
        'x'.repeat((maxLength ?? 5000) + 1),
      ];
    case 'array':
      return maxItems ? [Array(maxItems + 1).fill('a')] : [];
    default:
      return [];
  }
}

/** Values that a field of this schema must refuse. */
export function malformedFor(schema) {
  const ofOtherTypes = Object.entries(OF_TYPE).flatMap(([type, values]) =>
    schema.type && type !== typeOf(schema) ? values : [],
  );
  return [...ofOtherTypes, ...outOfRange(schema)];
}

/** Text that this path or query parameter must refuse. */
export function malformedTextFor(schema) {
  const texts = outOfRange(schema).map(value => value.text ?? String(value));
  // A URL cannot carry half a surrogate pair.
  return texts
    .filter(text => text.isWellFormed())
    .concat(typeOf(schema) === 'string' ? [] : ['ten', 'NaN']);
}

/** Odd values of the right type, which only the school's rules can judge. `ids` are of real records. */
export function oddFor(schema, { random, ids }) {
  const { minimum, maximum, maxLength, format } = schema;
  if (schema.enum) {
    return schema.enum;
  }
  switch (typeOf(schema)) {
    case 'number':
      return [minimum, maximum, raw('-0'), 1e-320].filter(
        value => value !== undefined,
      );
    case 'string':
      if (schema.pattern?.includes('{1,64}')) {
        return ['unknown', 'constructor', random.pick(ids), random.pick(ids)];
      }
      return (
        EXTREME[format] ?? [
          ...[0, 1].map(() => random.pick(ODD_TEXT)),
          'ż'.repeat(maxLength ?? 1),
        ]
      );
    case 'array':
      return [[], [null], [DEEP_ARRAY], [random.pick(ids)]];
    case 'boolean':
      return [true, false];
    default:
      return [null, 7, ...UNSTORABLE, DEEP_OBJECT, random.pick(ODD_TEXT)];
  }
}

export const FORGED_CURSORS = [
  ...[
    'null',
    '{}',
    '[]',
    '[1e999,"a"]',
    '[9007199254740991,"a"]',
    '[-9007199254740991,"a","a"]',
    '[1.5,1.5]',
    '["\\u0000","\\ud800"]',
    '["a","a","a"]',
    '["a",1,"a"]',
    '[0,0,"a"]',
  ].map(json => Buffer.from(json).toString('base64url')),
  '!',
  `.${'9'.repeat(90)}.${'9'.repeat(90)}`,
];

/** Every field within `value`, as `{ path, schema, isRequired }`, going by the schema where it has one. */
export function fieldsOf(schema, value, path = []) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const keys = Object.keys(schema.properties ?? value);
  return (Array.isArray(value) ? keys.slice(0, 1) : keys).flatMap(key => {
    const inner = schema.properties?.[key] ?? schema.items ?? {};
    const field = {
      path: [...path, key],
      schema: inner,
      isRequired: schema.required?.includes(key),
    };
    return [field, ...fieldsOf(inner, value[key], field.path)];
  });
}

/** A copy of `value` with `replacement` at `path`. */
export function replaced(value, [key, ...rest], replacement) {
  return key === undefined
    ? replacement
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: replaced(value[key], rest, replacement),
      });
}
