import type { ControllerLink } from '@/controller/controllerLink';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import type { FontFamily } from '@/theme/tokens';

/** Everything that touches the device. The entry point passes it to <App>. */
export type Services = {
  controllerLink: ControllerLink;
  bluetooth: BluetoothAccess;
  storage: KeyValueStorage;
  files: FileService;
  haptics: Haptics;
  keepAwake: KeepAwake;
};

/** "unknown" is transient: the OS has not answered yet, or the adapter is switching. */
export type AdapterState = 'unknown' | 'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported';

export type BluetoothAccess = {
  /** Resolves to true if the app may scan and connect. Never caches a denial. */
  requestPermission(): Promise<boolean>;
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribeToAdapterState(listener: (state: AdapterState) => void): () => void;
  /** Opens the system's prompt or settings. The outcome arrives as an adapter state. */
  requestEnable(): Promise<void>;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
};

export type SharedFile = {
  /** A name that createFileName() returned, so safe in a path and a URL. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
};

/** A file that the user picked, or opened with the app. */
export type IncomingFile = {
  /** Equal for duplicate deliveries of one file. */
  uri: string;
  /** Reads from the start of the file, and stops after maxByteCount bytes. Call it once. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
};

export type FileService = {
  /** Opens the share sheet. A dismissal is not an error, and the promise may stay pending. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
  /** Reports the file that launched the app, then each later one. Returns the unsubscribe function. */
  subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void;
  /** Reads the TrueType file of a bundled font. */
  readFont(fontFamily: FontFamily): Promise<Uint8Array>;
};

export type HapticType = 'tap' | 'success' | 'error';

export type Haptics = {
  triggerFeedback(type: HapticType): void;
};

export type KeepAwake = {
  setEnabled(isEnabled: boolean): void;
};
