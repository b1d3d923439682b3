export const SECRET_NAMES = ['passcode', 'dropboxRefreshToken'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

/** The keychain or keystore. Its values never leave this device. */
export interface SecureStorage {
  /** Resolves to null if the secret is absent, and rejects if it cannot be read. */
  readSecret(name: SecretName): Promise<string | null>;
  writeSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}
