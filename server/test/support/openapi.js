import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

export const OPENAPI_DOCUMENT = parse(
  readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'),
);

/** Returns the object that `node` stands for through `$ref` or a single-item `allOf`. */
function resolveNode(node) {
  if (node.allOf) return resolveNode(node.allOf[0]);
  if (!node.$ref) return node;
  const [, , section, name] = node.$ref.split('/');
  return OPENAPI_DOCUMENT.components[section][name];
}

/** Lists `{ location, keys, schema }` for a field and those in it. An array gives its first item. */
function listFields(location, keys, node) {
  const schema = resolveNode(node);
  const children = Object.entries(schema.items ? [schema.items] : (schema.properties ?? {}));
  return [
    { location, keys, schema },
    ...children.flatMap(([key, child]) => listFields(location, [...keys, key], child)),
  ];
}

function listRequestFields({ parameters = [], requestBody }) {
  const parameterFields = parameters
    .map(resolveNode)
    .flatMap((parameter) => listFields(parameter.in, [parameter.name], parameter.schema))
    // Any text is an array in a query, so only its items can be invalid.
    .filter(({ schema }) => !schema.items);
  if (!requestBody) return parameterFields;
  const { schema } = resolveNode(requestBody).content['application/json'];
  return [...parameterFields, ...listFields('body', [], schema).slice(1)];
}

/** Every operation of the OpenAPI file, as `{ operationId, method, path, isPublic, fields }`. */
export const OPERATIONS = Object.entries(OPENAPI_DOCUMENT.paths).flatMap(
  ([path, { parameters, ...operationsByMethod }]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      operationId: operation.operationId,
      method,
      path,
      isPublic: operation.security?.length === 0,
      fields: listRequestFields({ parameters, ...operation }),
    })),
);
