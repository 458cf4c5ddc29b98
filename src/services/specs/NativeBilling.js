// @flow
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export type StoreProduct = {
  productId: string,
  // Formatted by the store in the user's currency.
  displayPrice: string,
  priceMicros: number,
  currencyCode: string,
};

export type PurchaseResult = {
  // 'purchased' | 'pending' | 'cancelled'
  status: string,
  // The signed transaction on iOS, the purchase token on Android.
  receipt: ?string,
};

export interface Spec extends TurboModule {
  +getProducts: (productIds: Array<string>) => Promise<Array<StoreProduct>>;
  // `accountId` becomes appAccountToken on iOS, obfuscatedAccountId on Android.
  +purchaseProduct: (
    productId: string,
    accountId: string,
  ) => Promise<PurchaseResult>;
  // The receipts of the store account's current subscriptions. Never prompts.
  +getReceipts: () => Promise<Array<string>>;
  // Like getReceipts, after a store refresh that can prompt for sign-in.
  +restoreReceipts: () => Promise<Array<string>>;
  // Fires on a transaction that did not result from a purchaseProduct call.
  +onReceiptsChanged: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('Billing'): Spec);
