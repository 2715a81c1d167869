import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface CrashReporter {
  /** Reports the type and stack frames of `error`, never its message: that may hold user content. */
  recordError: (error: unknown) => void;
}

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DeviceToken {
  value: string;
  platform: 'ios' | 'android';
}

/** The `data` of a push, as the server sent it. */
export type NotificationData = Record<string, unknown>;

export interface NotificationService {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  getDeviceToken: () => Promise<DeviceToken>;
  subscribeToDeviceToken: (listener: (token: DeviceToken) => void) => Unsubscribe;
  /** Also delivers, once, the tap that launched the app. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
  /** Shows no push whose `path` is this one while the app is in the foreground. */
  mutePath: (path: string) => Unsubscribe;
  /** Invalidates the device token and removes the delivered notifications. */
  unregisterDevice: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface CalendarEvent {
  title: string;
  /** ISO 8601 instants. */
  start: string;
  end: string;
  location: string;
  notes?: string;
}

export interface CalendarService {
  /** Opens the system's editor with `event`. Resolves to false if the app may not open it. */
  addEvent: (event: CalendarEvent) => Promise<boolean>;
}

export interface FileDescription {
  fileName: string;
  mimeType: string;
}

export interface RemoteFile extends FileDescription {
  url: string;
  headers: Record<string, string>;
}

export interface TextFile extends FileDescription {
  content: string;
}

export interface FileSharer {
  shareRemoteFile: (file: RemoteFile) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Deletes the copies that sharing left on the device. */
  deleteSharedFiles: () => Promise<void>;
}

export interface LocalFile extends FileDescription {
  uri: string;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  file: LocalFile;
  /** Further multipart fields. */
  fields?: Record<string, string>;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface FileUploader {
  /** Resolves for every HTTP status; rejects only when no response arrives. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
}

/**
 * Mount the picker below its field to open it. iOS and the browser draw it in place and call
 * `onChange` for each edit. Android opens dialogs, then calls `onChange` (unless cancelled) and
 * `onClose`.
 */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  minuteInterval?: 1 | 5 | 10 | 15 | 30;
  /** IANA name of the zone whose clock is shown. The default is the device's zone. */
  timeZone?: string;
  onChange: (value: Date) => void;
  onClose: () => void;
}

export interface WebViewProps {
  url: string;
  title: string;
  /** Receives what the page passes to `(window.ReactNativeWebView ?? window.parent).postMessage`. */
  onMessage?: (data: string) => void;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** What an entry point hands to `registerApp`. */
export interface Services {
  apiUrl: string;
  crashReporter: CrashReporter;
  tokenStorage: TokenStorage;
  notifications: NotificationService;
  calendar: CalendarService;
  fileSharer: FileSharer;
  fileUploader: FileUploader;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
