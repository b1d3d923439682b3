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
