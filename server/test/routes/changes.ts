import {
  DEEP_ARRAY,
  DEEP_OBJECT,
  fieldsOf,
  FORGED_CURSORS,
  malformedFor,
  malformedTextFor,
  oddFor,
  replaced,
  toJson,
} from './badValues';

// A change is `[label, request => request]`.

const shown = value => toJson([value]).slice(1, -1).slice(0, 60);

const inBody = (path, value) => [
  `${path.join('.')} = ${shown(value)}`,
  request => ({
    ...request,
    payload: toJson(replaced(request.body, path, value)),
  }),
];

const inUrl = ({ name, in: place }, value) => [
  `${place} ${name} = ${shown(value)}`,
  request =>
    place === 'path'
      ? replaced(request, ['params', name], encodeURIComponent(value))
      : { ...request, query: { ...request.query, [name]: value } },
];

const asBody = (payload, type = 'application/json') => [
  `${type} body ${payload.slice(0, 30)}`,
  request => ({
    ...request,
    payload,
    headers: { ...request.headers, 'content-type': type },
  }),
];

const twiceInQuery = ({ name }) => [
  `query ${name} twice`,
  request => ({
    ...request,
    search: `${new URLSearchParams(request.query)}&${name}=1&${name}=2`,
  }),
];

const UNREADABLE_BODIES = [
  asBody('{"a":'),
  asBody('{"__proto__":{"role":"staff"}}'),
  asBody(JSON.stringify({ padding: 'x'.repeat(1_100_000) })),
  asBody('<a/>', 'application/xml'),
  asBody('a=1', 'application/x-www-form-urlencoded'),
  asBody('{}', 'text/plain'),
  asBody('--b--\r\n', 'multipart/form-data; boundary=b'),
  asBody('--b\r\ncontent-dispo', 'multipart/form-data'),
];
const OTHER_BODIES = ['7', '"a"', toJson(DEEP_ARRAY)].map(text => asBody(text));

const bodySchemaOf = operation =>
  operation.requestBody?.content['application/json']?.schema;

// Only their hashes are stored, so any character will do.
const isPassword = ({ path }) => /password/i.test(path.at(-1));

/** Changes after which a valid request must be refused. */
export function spoilingChanges(route, operation, request) {
  const schema = bodySchemaOf(operation);
  const parameters = operation.parameters ?? [];
  const fields = fieldsOf(schema ?? {}, schema && request.body).filter(
    field => field.schema.type,
  );
  return [
    ...(route.startsWith('GET') ? [] : UNREADABLE_BODIES),
    ...(schema ? OTHER_BODIES : []),
    ...fields.flatMap(field =>
      [
        ...malformedFor(field.schema).filter(
          value => !(isPassword(field) && typeof value === 'string'),
        ),
        ...(field.isRequired ? [undefined] : []),
        ...(field.schema.nullable ? [] : [null]),
      ].map(value => inBody(field.path, value)),
    ),
    ...parameters.flatMap(parameter =>
      [
        ...malformedTextFor(parameter.schema),
        ...(parameter.in === 'path' ? ['unknown', 'a/b', 'ż', "'"] : []),
      ].map(value => inUrl(parameter, value)),
    ),
    ...parameters
      .filter(({ in: place }) => place === 'query')
      .map(twiceInQuery),
  ];
}

/** Changes that may leave a request valid. */
export function oddChanges(route, operation, request, source) {
  const schema = bodySchemaOf(operation);
  const oddText = ({ name, schema: type }) =>
    name === 'cursor'
      ? FORGED_CURSORS
      : oddFor(type, source).map(value => value.text ?? String(value));
  return [
    ...(schema || route.startsWith('GET') ? [] : OTHER_BODIES),
    ...(schema ? [inBody(['unknown'], DEEP_OBJECT)] : []),
    ...fieldsOf(schema ?? {}, schema && request.body).flatMap(field =>
      [
        ...oddFor(field.schema, source),
        ...(field.schema.nullable ? [null] : []),
        ...(isPassword(field) ? ['nul \0 and half \ud800'] : []),
      ].map(value => inBody(field.path, value)),
    ),
    ...(operation.parameters ?? []).flatMap(parameter =>
      oddText(parameter).map(value => inUrl(parameter, value)),
    ),
  ];
}
