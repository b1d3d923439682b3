import { configure, refresh } from '@react-native-community/netinfo';
import { AuthRequest } from 'expo-auth-session';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { AppError } from '../../../records/errors';
import type { BackupStore } from '../../backupStore';
import type { SecureStorage } from '../../secureStorage';
import { createDropboxBackupStore } from './backupStore';
import type { Authorization } from './session';

/** Must be registered, exactly as written, in the Dropbox App Console. */
const REDIRECT_URI = 'inchling://dropbox';

async function signIn(appKey: string): Promise<Authorization | undefined> {
  const request = new AuthRequest({
    clientId: appKey,
    redirectUri: REDIRECT_URI,
    usePKCE: true,
    scopes: ['files.content.write', 'files.content.read', 'files.metadata.read'],
    // Dropbox issues a refresh token only for offline access.
    extraParams: { token_access_type: 'offline' },
  });
  const result = await request
    .promptAsync({
      authorizationEndpoint: 'https://www.dropbox.com/oauth2/authorize',
    })
    .catch((cause: unknown) => {
      throw new AppError('signInFailed', { cause });
    });
  if (result.type === 'error' && result.params.error !== 'access_denied')
    throw new AppError('signInFailed');
  if (result.type !== 'success') return undefined;

  const { code } = result.params;
  if (!code || !request.codeVerifier) throw new AppError('signInFailed');
  return { code, codeVerifier: request.codeVerifier, redirectUri: REDIRECT_URI };
}

async function isOffline(): Promise<boolean> {
  // By default NetInfo polls a Google address; the app must contact nothing but Dropbox.
  configure({ reachabilityShouldRun: () => false });
  // On Android the first state of a launch is "unknown", for which `isConnected` is false.
  return (await refresh()).type === 'none';
}

/** Returns undefined in a build without a Dropbox app key. */
export function createDeviceBackupStore(secureStorage: SecureStorage): BackupStore | undefined {
  const appKey: unknown = Constants.expoConfig?.extra?.dropboxAppKey;
  if (typeof appKey !== 'string' || appKey === '') return undefined;
  const config = {
    appKey,
    apiOrigin: 'https://api.dropboxapi.com',
    contentOrigin: 'https://content.dropboxapi.com',
    timeoutMs: 30_000,
    isOffline,
    digestBytes: (bytes: Uint8Array<ArrayBuffer>) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  };
  return createDropboxBackupStore(config, secureStorage, signIn);
}
