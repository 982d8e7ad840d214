import type { FileKind } from '@dagsro/contract';
import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { Calls, CallStream } from './callTypes';

/** Everything that the app needs from the thing it runs on. An entry builds one and hands it to App. */
export interface Device {
  /** The server's address, without a closing slash. It may have a path. */
  serverUrl: string;
  info: DeviceInfo;
  tokens: TokenStore;
  push: PushService;
  reminders: Reminders;
  pickers: Pickers;
  permissions: Permissions;
  speech: Speech;
  haptics: Haptics;
  accessibility: Accessibility;
  calls: Calls;
  views: DeviceViews;
}

export interface DeviceInfo {
  platform: string;
  /** Such as "iPad Air", for a citizen's list of paired devices. */
  model: string;
  /** The system's language tag, such as `da-DK`. */
  locale: string;
}

export interface TokenStore {
  /** Null when there is none, or when a biometric check is cancelled or fails. */
  read(prompt: BiometricPrompt): Promise<string | null>;
  /** With a prompt, the token is kept behind a biometric check. Rejects if that is cancelled. */
  save(token: string, lock?: BiometricPrompt): Promise<void>;
  clear(): Promise<void>;
  canUseBiometrics(): Promise<boolean>;
}

export interface BiometricPrompt {
  title: string;
  cancel: string;
}

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** What the system's settings call these: one name for all messages, and one for all reminders. */
  channelName: string;
  /** Comes back with a tap. */
  data: Record<string, string>;
}

export interface PushService {
  /** Asks for permission and starts showing messages for the sign-in that this token stands for. */
  register(token: string): Promise<void>;
  show(message: PushMessage): Promise<void>;
  /** Hears the data of each message or reminder that the user opens, also the one that started the app. */
  onMessage(handler: (data: PushMessage['data']) => void): () => void;
  /** Removes what is showing, and shows nothing more until the next `register`. */
  unregister(): Promise<void>;
}

export interface Reminder extends PushMessage {
  /** Milliseconds since 1970. */
  at: number;
}

export interface Reminders {
  /** Makes these the only scheduled reminders. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}

export interface PickedFile {
  name: string;
  kind: FileKind;
  /** In bytes, where the picker knows it. */
  size: number | null;
  /** For showing it before it is uploaded. */
  uri: string;
  /** What FormData takes as a file on this device. */
  part: Blob | { uri: string; name: string; type: string };
}

/** A cancelled picker gives no files. One that cannot read the chosen file rejects. */
export type PickResult = PickedFile[] | 'denied';

export interface Pickers {
  fromLibrary(options: { videos: boolean; several: boolean }): Promise<PickResult>;
  fromCamera(): Promise<PickResult>;
  document(): Promise<PickResult>;
  /** Deletes the copies that the pickers have made of the chosen files. */
  removeCopies(): Promise<void>;
}

export interface Permissions {
  request(what: 'camera' | 'microphone'): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Speech {
  /** Stops what was being said. Resolves when the text has been spoken or stopped. */
  speak(text: string, language: string): Promise<void>;
  stop(): void;
}

export interface Haptics {
  tick(): void;
}

export interface Accessibility {
  /** Moves the screen reader's focus to `view`. On a phone, `view.focus()` affects only text inputs. */
  moveFocus(view: View): void;
}

export interface DeviceViews {
  Video: ComponentType<{ uri: string; label: string; paused: boolean; onError(): void }>;
  Pdf: ComponentType<{ uri: string; label: string; onError(): void }>;
  /** Fills its parent with a whole document. It runs no script, loads nothing, and hands links out. */
  Html: ComponentType<{ html: string; label: string; onLink(url: string): void }>;
  /**
   * Fills its parent with one side of a call. One's `own` is mirrored, silent and drawn above the other's.
   * Keep the other side's on screen even when it has no picture, since it may be what plays the sound.
   */
  Stream: ComponentType<{ stream: CallStream; label: string; own: boolean }>;
}
