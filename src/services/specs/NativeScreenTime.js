// @flow
// Codegen reads the Flow annotations in this directory; no type checker runs.
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type UsageRecord = {
  sequenceNumber: number,
  // 'earned' | 'override'
  kind: string,
  durationSeconds: number,
  // Wall time in milliseconds since the epoch.
  startedAt: number,
  endedAt: number,
};

export type EnforcementStatus = {
  // 'notDetermined' | 'denied' | 'approved'
  authorizationStatus: string,
  isMonitoring: boolean,
  isShielded: boolean,
  lastOverrideId: ?string,
  overrideRemainingSeconds: number,
  usageRecords: Array<UsageRecord>,
};

export type PolicyOverride = {
  id: string,
  durationSeconds: number,
};

export type Policy = {
  selectionToken: string,
  balanceSeconds: number,
  acknowledgedSequenceNumber: number,
  override: ?PolicyOverride,
  strictRemainingSeconds: number,
};

export type SelectionSummary = {
  applicationCount: number,
  categoryCount: number,
  webDomainCount: number,
};

export type ClockReading = {
  wallTimeMs: number,
  // Time since boot, including sleep.
  monotonicTimeMs: number,
};

export interface Spec extends TurboModule {
  +getStatus: () => Promise<EnforcementStatus>;
  // `policyJson` is a serialized Policy. Both native cores decode it with the
  // decoder that their tests run against contracts/.
  +applyPolicy: (policyJson: string) => Promise<void>;
  +clearPolicy: () => Promise<void>;
  +containsSelection: (
    token: string,
    previousToken: string,
  ) => Promise<boolean>;
  +describeSelection: (token: string) => Promise<SelectionSummary>;
  +readClock: () => ClockReading;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('ScreenTime'): Spec);
