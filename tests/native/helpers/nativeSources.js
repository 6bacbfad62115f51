import fs from 'node:fs';
import path from 'node:path';

/** `file` is relative to the project. */
export function readSource(file) {
  return fs.readFileSync(path.resolve(__dirname, '../../..', file), 'utf8');
}

/** Returns the distinct values of the first capture group of the global `pattern`, sorted. */
export function listCaptures(source, pattern) {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))].sort();
}

/** Returns `{ structName: { fieldName: type } }` for the Decodable structs in the Swift `source`. */
export function parseDecodableStructs(source) {
  const structs = [...source.matchAll(/struct (\w+): Decodable \{([^}]*)\}/g)];
  return Object.fromEntries(
    structs.map(([, name, body]) => [
      name,
      Object.fromEntries([...body.matchAll(/let (\w+): (.+)/g)].map((field) => field.slice(1))),
    ]),
  );
}

const SCALAR_CHECKS = {
  String: (value) => typeof value === 'string',
  Int: Number.isInteger,
  Double: Number.isFinite,
};

/** Returns the key paths at which Swift's JSONDecoder could not decode `value` as `type`. */
export function findDecodingErrors(structs, type, value, keyPath = type) {
  if (type.endsWith('?')) {
    // A missing key would decode as nil, which hides a misspelled field, so null is required.
    return value === null ? [] : findDecodingErrors(structs, type.slice(0, -1), value, keyPath);
  }
  if (type in SCALAR_CHECKS) {
    return SCALAR_CHECKS[type](value) ? [] : [keyPath];
  }
  if (typeof value !== 'object' || value === null) {
    return [keyPath];
  }
  const elementType = type.match(/^\[(?:String: )?(\w+)\]$/)?.[1];
  const fields = elementType
    ? Object.keys(value).map((key) => [key, elementType])
    : Object.entries(structs[type]);
  return fields.flatMap(([key, fieldType]) =>
    findDecodingErrors(structs, fieldType, value[key], `${keyPath}.${key}`),
  );
}
