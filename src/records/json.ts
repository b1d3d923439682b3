import * as v from 'valibot';

/** Throws if `json` is missing, malformed or violates `schema`. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string | null | undefined,
) {
  return v.parse(schema, JSON.parse(json ?? ''), { abortEarly: true });
}

/** Like `parseJson`, but returns undefined in place of throwing. */
export function parseChecked<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string | null | undefined,
): v.InferOutput<Schema> | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : undefined;
}

/** Throws if `value` violates `schema`, so that nothing is written that a load would reject. */
export function serializeChecked(schema: v.GenericSchema, value: unknown): string {
  return JSON.stringify(v.parse(schema, value));
}

interface JsonLimits {
  maxDepth: number;
  /** Objects and arrays. */
  maxContainerCount: number;
  maxCommaCount: number;
}

/** Scans `json` without allocating. Parsed, a few megabytes of `[[[` or `[0,0,` can exhaust the heap. */
export function isWithinJsonLimits(json: string, limits: JsonLimits): boolean {
  let depth = 0;
  let containerCount = 0;
  let commaCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === '"') isInString = !isInString;
    else if (isInString) index += character === '\\' ? 1 : 0;
    else if (character === ']' || character === '}') depth -= 1;
    else if (character === '[' || character === '{') {
      depth += 1;
      containerCount += 1;
      if (depth > limits.maxDepth || containerCount > limits.maxContainerCount) return false;
    } else if (character === ',') {
      commaCount += 1;
      if (commaCount > limits.maxCommaCount) return false;
    }
  }
  return true;
}
