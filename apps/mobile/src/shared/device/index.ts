import type { Notification } from '@qaris/contract';
import { createContext, use, type ComponentType, type ReactElement, type Ref } from 'react';
import type { LiveSocket } from '../realtime/socket';

export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A draft's own copies of its photos, which outlast the system's caches. */
export interface DraftPhotoStore {
  keep(name: string, uri: string): Promise<void>;
  /** Asked anew on each launch, because the address of stored files can change. */
  uriOf(name: string): Promise<string>;
  discard(name: string): Promise<void>;
}

/** A way for notifications to arrive other than the socket. */
export interface PushChannel {
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onReceive(handler: (notice: Notification) => void): () => void;
}

export interface PagerProps {
  page: number;
  direction: 'rtl' | 'ltr';
  onPageChange: (page: number) => void;
  children: ReactElement[];
}

export interface WebViewHandle {
  postMessage(text: string): void;
}

export interface WebViewProps {
  uri: string;
  title: string;
  ref?: Ref<WebViewHandle>;
  onMessage?: (text: string) => void;
  /** Called after each page, redirects included. */
  onLoad?: () => void;
}

/** Days are Riyadh's, as YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  day: string;
  earliest: string;
  onChange: (day: string) => void;
  onDismiss: () => void;
}

/** What differs between a phone and anything else that runs the app. An entry point hands it in. */
export interface Device {
  platform: 'ios' | 'android';
  version: string;
  secureStore: SecureStore;
  draftPhotos: DraftPhotoStore;
  /** A local file, in the form that `FormData` takes here. */
  filePart: (uri: string) => Promise<Blob>;
  openSocket: (url: string, token: string) => LiveSocket;
  /** Offers the text to the system's share sheet. */
  share: (text: string) => void;
  /** Lets the user keep a file where they choose. */
  saveFile: (name: string, text: string) => Promise<void>;
  push?: PushChannel;
  Pager: ComponentType<PagerProps>;
  WebView: ComponentType<WebViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return use(DeviceContext)!;
}
