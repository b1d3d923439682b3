import * as v from 'valibot';
import { AppError } from '../../../records/errors';
import { parseChecked } from '../../../records/json';
import type { SecureStorage } from '../../secureStorage';
import {
  getErrorTag,
  parseResponse,
  sendRequest,
  type DropboxConfig,
  type HttpRequest,
  type HttpResponse,
} from './http';

const EXPIRY_MARGIN_MS = 60_000;
const EXPIRED_TOKEN_TAG = 'expired_access_token';

const AccessTokenSchema = v.object({ access_token: v.string(), expires_in: v.number() });
const GrantSchema = v.object({ ...AccessTokenSchema.entries, refresh_token: v.string() });
const InvalidGrantSchema = v.object({ error: v.literal('invalid_grant') });

/** The outcome of the browser sign-in. */
export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Holds the OAuth tokens. Only a definite refusal by Dropbox removes the refresh token. */
export class DropboxSession {
  private accessToken: { value: string; expiresAt: number } | undefined;

  constructor(
    private readonly config: DropboxConfig,
    private readonly secureStorage: SecureStorage,
  ) {}

  readRefreshToken(): Promise<string | null> {
    return this.secureStorage.readSecret('dropboxRefreshToken');
  }

  async exchangeCode({ code, codeVerifier, redirectUri }: Authorization): Promise<void> {
    const response = await this.requestToken({
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    });
    if (response.status === 400) throw new AppError('signInFailed');
    const grant = parseResponse(GrantSchema, response);
    await this.secureStorage.writeSecret('dropboxRefreshToken', grant.refresh_token);
    this.cacheAccessToken(grant);
  }

  async clearTokens(): Promise<void> {
    this.accessToken = undefined;
    await this.secureStorage.deleteSecret('dropboxRefreshToken');
  }

  /** Sends `request` with an access token, refreshing it once if Dropbox reports it expired. */
  async sendAuthorized(request: HttpRequest): Promise<HttpResponse> {
    let response = await this.sendWithToken(request);
    if (response.status === 401 && getErrorTag(response) === EXPIRED_TOKEN_TAG) {
      this.accessToken = undefined;
      response = await this.sendWithToken(request);
    }
    // A 401 without a tag is not from Dropbox, but from a proxy.
    const tag = getErrorTag(response);
    const isRefused = response.status === 401 && tag !== undefined && tag !== EXPIRED_TOKEN_TAG;
    return isRefused ? this.endRefusedSession() : response;
  }

  private async sendWithToken(request: HttpRequest): Promise<HttpResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${await this.getAccessToken()}` };
    return sendRequest(this.config, { ...request, headers });
  }

  private async getAccessToken(): Promise<string> {
    if (this.accessToken && Date.now() < this.accessToken.expiresAt) return this.accessToken.value;
    const refreshToken = await this.readRefreshToken();
    if (refreshToken === null) throw new AppError('unauthorized');
    const response = await this.requestToken({
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    if (response.status === 400 && parseChecked(InvalidGrantSchema, response.text))
      return this.endRefusedSession();
    return this.cacheAccessToken(parseResponse(AccessTokenSchema, response));
  }

  private cacheAccessToken(token: v.InferOutput<typeof AccessTokenSchema>): string {
    this.accessToken = {
      value: token.access_token,
      expiresAt: Date.now() + token.expires_in * 1000 - EXPIRY_MARGIN_MS,
    };
    return token.access_token;
  }

  private requestToken(parameters: Record<string, string>): Promise<HttpResponse> {
    return sendRequest(this.config, {
      url: `${this.config.apiOrigin}/oauth2/token`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...parameters, client_id: this.config.appKey }).toString(),
    });
  }

  private async endRefusedSession(): Promise<never> {
    await this.clearTokens();
    throw new AppError('unauthorized');
  }
}
