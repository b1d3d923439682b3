import type { NavigatorScreenParams } from '@react-navigation/native';

export type DashboardTabParams = {
  Logs: undefined;
  Chart: undefined;
  Standards: undefined;
  Reminders: undefined;
};

export type RootStackParams = {
  BabyList: undefined;
  BabyEditor: { babyId?: string };
  Dashboard: { babyId: string } & Partial<NavigatorScreenParams<DashboardTabParams>>;
  Settings: undefined;
  Backup: undefined;
  About: undefined;
};

// Types `useNavigation()` in every screen without an import from this layer.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
