/** Everything that the app needs from the phone. An entry point builds these and hands them in. */
import type { AskRequest, ReportRequest } from './ask/protocol';
import type { Corpus } from './search/corpus';

export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(pairs: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  onChange(listener: (online: boolean) => void): Unsubscribe;
}

/** Both calls reject on an error status, on a network fault and when the signal aborts. */
export interface AskServer {
  /** Resolves to the reply's body, unchecked. */
  ask(request: AskRequest, signal: AbortSignal): Promise<unknown>;
  report(request: ReportRequest, signal: AbortSignal): Promise<void>;
}

export type StoreAnswer =
  { status: 'active'; expiresAt: string | null } | { status: 'none' } | { status: 'unreachable' };

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** The app store's billing. Failures come back as values; only `manage` rejects. */
export interface Billing {
  getEntitlement(): Promise<StoreAnswer>;
  subscribe(): Promise<PurchaseOutcome>;
  restore(): Promise<StoreAnswer>;
  /** The monthly price as the store writes it for this user, or null if it gives none. */
  getPrice(): Promise<string | null>;
  /** Opens the store's own page for the subscription. */
  manage(): Promise<void>;
  /** Tells of a purchase that the store completes, such as a renewal or an approved payment. */
  onChange(listener: () => void): Unsubscribe;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Sets the one daily reminder to a local time, given as HH:mm. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Tells of a tap on the reminder while the app runs. */
  onOpened(listener: () => void): Unsubscribe;
}

export interface PickedFile {
  bytes: number;
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Offers the text as a file through the share sheet. */
  share(fileName: string, text: string): Promise<void>;
  /** Resolves to null if the user picks nothing. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking left in the app's cache. */
  clearCache(): Promise<void>;
}

export interface Confirmation {
  title: string;
  message: string;
  action: string;
  destructive: boolean;
}

export interface Services {
  clock: Clock;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  askServer: AskServer;
  billing: Billing;
  reminders: Reminders;
  backupFiles: BackupFiles;
  loadCorpus(): Corpus;
  newId(): string;
  /** Resolves to true if the user picks the action, and to false on Cancel. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** A light haptic tap. */
  tick(): void;
  /** Has the screen reader, if one is on, speak the text. */
  announce(text: string): void;
}
