// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  // Resolves with the resulting authorizationStatus, also after a refusal.
  +requestAuthorization: () => Promise<string>;
  // Resolves with the new selection token, or null if the user cancels.
  +presentPicker: (token: ?string) => Promise<?string>;
}

export default (TurboModuleRegistry.get<Spec>('ScreenTimeIOS'): ?Spec);
