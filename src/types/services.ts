import type {ComponentType} from 'react';
import type {Cloud} from './cloud';

/** Everything the app needs from the phone. An entry point hands these to App. */
export interface Services {
  storage: KeyValueStorage;
  clock: Clock;
  locale: DeviceLocale;
  haptics: Haptics;
  reminders: ReminderScheduler;
  camera: Camera;
  keychain: Keychain;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  network: Network;
  /** Called at most once. Null in a build where sharing is not set up. */
  loadCloud: (() => Promise<Cloud>) | null;
  system: System;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export type StorageEntries = Record<string, string>;

/** Each key is a variable in one query, and SQLite before Android 12 takes no more. */
export const KEYS_PER_CALL = 999;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** One transaction of up to `KEYS_PER_CALL` entries: all are written, or none. */
  setMany(entries: StorageEntries): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-GB`. */
  tag: string;
  /** An ISO 4217 code, such as `GBP`. */
  currency: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

export interface Haptics {
  lightTap(): void;
}

export type NotificationPermission = 'granted' | 'refused' | 'notAsked';

/** What a tap on a reminder opens. */
export interface ReminderTarget {
  householdId: string;
  roomId: string;
}

export interface Reminder extends ReminderTarget {
  id: string;
  at: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  /** Replaces a pending reminder with the same id. Rejects a time in the past. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  /** Cancels what is pending and clears what is already on show. */
  cancelAll(): Promise<void>;
  pendingIds(): Promise<string[]>;
  requestPermission(): Promise<NotificationPermission>;
  /** Android says `refused` until it has been asked, never `notAsked`. */
  readPermission(): Promise<NotificationPermission>;
  /** Also reports the tap that started the app. Returns a way to stop. */
  onOpen(listener: (target: ReminderTarget) => void): () => void;
}

export type CameraAccess = 'granted' | 'refused' | 'noCamera';

export interface CodeScannerProps {
  looksFor: 'barcode' | 'qr';
  isActive: boolean;
  torchOn: boolean;
  /** Called for every frame that shows a code. */
  onCode(text: string): void;
  onError(error: Error): void;
}

export interface Camera {
  requestAccess(): Promise<CameraAccess>;
  hasTorch(): Promise<boolean>;
  /** The live picture, which fills its parent. Needs access, and may suspend. */
  CodeScanner: ComponentType<CodeScannerProps>;
}

export interface Keychain {
  get(name: string): Promise<string | null>;
  set(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

export interface TextFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}

/** Android seldom says what became of a share, so it is often `unknown`. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';

export interface ShareSheet {
  shareText(text: string): Promise<ShareOutcome>;
  shareFiles(files: TextFile[]): Promise<ShareOutcome>;
}

export interface PickedFile {
  /** 0 where the app that holds the file gives no size. */
  sizeInBytes: number;
  /** A picked file can be read once. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Null when the person cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Network {
  /** Reports the present state, then each change. Returns a way to stop. */
  watch(listener: (isOnline: boolean) => void): () => void;
}

export interface System {
  /** Styles what the phone draws for the app: keyboard, dialogs and bars. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Reports each return to the app. Returns a way to stop. */
  onForeground(listener: () => void): () => void;
}

/** The picker is on screen for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  isDark: boolean;
  onPick(value: Date): void;
  onCancel(): void;
}
