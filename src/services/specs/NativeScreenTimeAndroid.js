// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type PermissionStatus = {
  usageAccess: boolean,
  overlay: boolean,
  battery: boolean,
  // Lowercase Build.MANUFACTURER.
  manufacturer: string,
};

export type InstalledApp = {
  packageName: string,
  label: string,
  // 'social' | 'video' | 'game' | 'news' | 'audio' | 'image' | 'maps' |
  // 'productivity' | 'other'
  category: string,
  iconUri: string,
};

export interface Spec extends TurboModule {
  +getPermissionStatus: () => Promise<PermissionStatus>;
  // `permission` is 'usageAccess', 'overlay' or 'battery'.
  +openPermissionSettings: (permission: string) => Promise<void>;
  // Excludes protected packages.
  +listInstalledApps: () => Promise<Array<InstalledApp>>;
}

export default (TurboModuleRegistry.get<Spec>('ScreenTimeAndroid'): ?Spec);
