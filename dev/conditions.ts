import { ObservableValue } from '../src/controllers/observableValue';

/** The device conditions that the dev panel can simulate. The first of each is the default. */
export const CONDITION_CHOICES = {
  dropbox: ['online', 'offline', '401', 'slow', 'full', 'instant'],
  notifications: ['allowed', 'denied', 'failing'],
  mail: ['iOS', 'Android', 'none'],
  storage: ['working', 'full'],
} as const;

export type Conditions = {
  [Name in keyof typeof CONDITION_CHOICES]: (typeof CONDITION_CHOICES)[Name][number];
};

export const conditions = new ObservableValue<Conditions>({
  dropbox: 'online',
  notifications: 'allowed',
  mail: 'iOS',
  storage: 'working',
});

/** Also signals a return to the foreground, as when the user comes back from system settings. */
export function updateConditions(changes: Partial<Conditions>): void {
  conditions.setValue({ ...conditions.getValue(), ...changes });
  document.dispatchEvent(new Event('visibilitychange'));
}
