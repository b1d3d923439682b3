import * as v from 'valibot';
import { AppError } from '../../../records/errors';
import { parseChecked, parseJson } from '../../../records/json';

const DEFAULT_RETRY_DELAY_SECONDS = 1;
const MAX_RETRY_DELAY_SECONDS = 5;

export interface DropboxConfig {
  appKey: string;
  apiOrigin: string;
  contentOrigin: string;
  /** Applies to each request, including its response body. */
  timeoutMs: number;
  isOffline(): Promise<boolean>;
  /** Returns the binary SHA-256 of `bytes`. */
  digestBytes(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

export interface HttpRequest {
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  bytes: Uint8Array<ArrayBuffer>;
  text: string;
}

const TagSchema = v.object({ '.tag': v.optional(v.string()) });
const ApiErrorSchema = v.object({
  error: v.object({
    ...TagSchema.entries,
    path: v.optional(TagSchema),
    reason: v.optional(TagSchema),
    retry_after: v.optional(v.number()),
  }),
});

/** Returns the most specific tag of an API error: lookups nest it in `path`, uploads in `reason`. */
export function getErrorTag({ status, text }: HttpResponse): string | undefined {
  const error = status === 200 ? undefined : parseChecked(ApiErrorSchema, text)?.error;
  return (error?.reason ?? error?.path ?? error)?.['.tag'];
}

export async function assertOnline(config: DropboxConfig): Promise<void> {
  if (await config.isOffline()) throw new AppError('offline');
}

async function sendOnce(
  config: DropboxConfig,
  { url, headers, body }: HttpRequest,
): Promise<HttpResponse> {
  await assertOnline(config);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), config.timeoutMs);
  try {
    const response = await fetch(url, { method: 'POST', headers, body, signal: controller.signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    // On Android an aborted body still resolves, truncated.
    if (controller.signal.aborted) throw new Error('The response body was aborted');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text: new TextDecoder().decode(bytes),
    };
  } catch (cause) {
    // Expo's fetch throws the same error for an abort and for a network failure.
    throw new AppError(controller.signal.aborted ? 'timeout' : 'interrupted', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Posts `request`, and repeats it once if it is rate-limited for only a short time. */
export async function sendRequest(
  config: DropboxConfig,
  request: HttpRequest,
): Promise<HttpResponse> {
  const response = await sendOnce(config, request);
  if (response.status !== 429) return response;
  const delaySeconds = Number(
    response.headers.get('Retry-After') ??
      parseChecked(ApiErrorSchema, response.text)?.error.retry_after ??
      DEFAULT_RETRY_DELAY_SECONDS,
  );
  if (Number.isNaN(delaySeconds) || delaySeconds > MAX_RETRY_DELAY_SECONDS) return response;
  await new Promise((resolve) => setTimeout(resolve, delaySeconds * 1000));
  return sendOnce(config, request);
}

export function assertSuccess(response: HttpResponse): void {
  if (response.status === 200) return;
  const tag = getErrorTag(response);
  const cause = new Error(`Dropbox answered with status ${response.status} and tag ${tag}`);
  if (response.status === 429 || response.status >= 500 || tag === 'too_many_write_operations')
    throw new AppError('dropboxBusy', { cause });
  if (tag === 'insufficient_space') throw new AppError('dropboxFull');
  throw new AppError(tag === 'not_found' ? 'backupNotFound' : 'dropboxRefused', { cause });
}

export function parseResponse<Schema extends v.GenericSchema>(
  schema: Schema,
  response: HttpResponse,
): v.InferOutput<Schema> {
  assertSuccess(response);
  try {
    return parseJson(schema, response.text);
  } catch (cause) {
    // On Android a body that is cut off still resolves, and so shows only as malformed JSON.
    throw new AppError(v.isValiError(cause) ? 'dropboxRefused' : 'interrupted', { cause });
  }
}
