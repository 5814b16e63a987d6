type Unsubscribe = () => void;

/** The subset of AsyncStorage in use. `multiSet` is excluded because it is not atomic on iOS. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  getEpochMs(): number;
  /** Unaffected by changes to the wall clock, but stops while the device sleeps. */
  getMonotonicMs(): number;
  /** The offset of the device's current time zone at `epochMs`, positive east of UTC. */
  getUtcOffsetMinutes(epochMs: number): number;
  waitForNextFrame(): Promise<void>;
}

export interface CryptoService {
  createId(): string;
  /** Resolves to random bytes as hexadecimal. */
  createSalt(): Promise<string>;
  /** Resolves to the SHA-256 digest of `text` as hexadecimal. */
  hashText(text: string): Promise<string>;
}

export interface FileService {
  /** Writes to the cache directory and resolves to the file's URI. */
  writeExportFile(fileName: string, text: string): Promise<string>;
  deleteExportFiles(): Promise<void>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(uri: string): Promise<void>;
  /** Resolves to the URI of the picked file, or undefined when the user cancels. */
  pickFile(): Promise<string | undefined>;
  /** Resolves to undefined when the file's provider reports no size. */
  getByteCount(uri: string): Promise<number | undefined>;
  readText(uri: string): Promise<string>;
  /** Deletes the file at `uri` only if it is a copy that the system made for this app. */
  deleteTemporaryCopy(uri: string): Promise<void>;
  /** Also reports the file that launched the app. */
  subscribeToOpenedFiles(listener: (uri: string) => void): Unsubscribe;
}

export interface ReminderContent {
  channelName: string;
  title: string;
  body: string;
}

export interface ReminderService {
  requestPermission(content: ReminderContent): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder, if there is one. */
  scheduleDaily(time: { hour: number; minute: number }, content: ReminderContent): Promise<void>;
  cancelDaily(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogService {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface LifecycleService {
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** An ISO weekday: 1 is Monday, 7 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export interface LocaleService {
  getLocale(): DeviceLocale;
}

export type HapticType = 'selection' | 'success' | 'error';

export interface FeedbackService {
  playHaptic(type: HapticType): void;
  announceText(text: string): void;
}

export interface ApplicationService {
  getVersion(): string;
  hideSplashScreen(): void;
  /** Locks a phone to portrait and lets a tablet rotate. */
  applyOrientationPolicy(): void;
}

export interface AppServices {
  storage: KeyValueStorage;
  clock: Clock;
  crypto: CryptoService;
  files: FileService;
  reminders: ReminderService;
  dialogs: DialogService;
  lifecycle: LifecycleService;
  locale: LocaleService;
  feedback: FeedbackService;
  application: ApplicationService;
}
