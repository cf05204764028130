import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import type { Fault } from './fault';

/** `value` is `null` if there are faults. */
export interface ParseResult<Value> {
  value: Value | null;
  faults: Fault[];
}

/** `fieldPrefix` is the path of `data` within `file`. */
export function parseWithSchema<Value>(
  schema: z.ZodType<Value>,
  data: unknown,
  file: string,
  fieldPrefix: string[] = [],
): ParseResult<Value> {
  const result = schema.safeParse(data);
  if (result.success) {
    return { value: result.data, faults: [] };
  }
  const faults = result.error.issues.map(issue => ({
    file,
    field: z.core.toDotPath([...fieldPrefix, ...issue.path]),
    message: issue.message,
  }));
  return { value: null, faults };
}

export function readYamlFile<Value>(directory: string, file: string, schema: z.ZodType<Value>): ParseResult<Value> {
  const document = parseDocument(readFileSync(path.join(directory, file), 'utf8'));
  if (document.errors.length > 0) {
    // The lines after the first quote the source.
    const faults = document.errors.map(({ message }) => ({ file, message: message.split(':\n')[0] }));
    return { value: null, faults };
  }
  try {
    return parseWithSchema(schema, document.toJS(), file);
  } catch (error) {
    // YAML reads an unquoted value that starts with `*emphasis*` as an alias, which `toJS` cannot resolve.
    return { value: null, faults: [{ file, message: (error as Error).message }] };
  }
}
