import {TurboModuleRegistry} from 'react-native';
import type {CodegenTypes, TurboModule} from 'react-native';

type Offer = {
  price: string;
  /** day, week, month or year. */
  periodUnit: string;
  periodCount: number;
};

type Purchase = {
  /** Absent unless the purchase went through. */
  transaction?: string;
  pending: boolean;
};

/** StoreKit 2, from ios/Canterline/AppStore. A transaction is Apple's signed JWS. */
export interface Spec extends TurboModule {
  offer(productId: string): Promise<Offer | null>;
  latestTransaction(productId: string): Promise<string | null>;
  purchase(productId: string, accountToken: string): Promise<Purchase>;
  /** Has the rider sign in to the App Store, and fetches their transactions again. */
  refresh(): Promise<void>;
  /** Starts the `onTransaction` events. */
  watchTransactions(): void;
  readonly onTransaction: CodegenTypes.EventEmitter<string>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeAppStore');
