import type { Unsubscribe } from "@/services/async/Store";

import type { Bytes } from "./storage";

export type HttpRequest = {
  method: string;
  headers: Record<string, string>;
  body?: string | Bytes;
  signal: AbortSignal;
  /** Receives the number of bytes of `body` that have been sent. A platform may skip it for a small body. */
  onUploadProgress?: (sentBytes: number) => void;
};
export type HttpResponse = {
  status: number;
  headers: Pick<Headers, "get">;
  text(): Promise<string>;
  arrayBuffer(): Promise<ArrayBuffer>;
};
export type Fetch = (url: string, request: HttpRequest) => Promise<HttpResponse>;

export type SocketHandlers = {
  onMessage: (data: string) => void;
  /** Also called, asynchronously, when the handshake fails. */
  onClose: (closeCode?: number) => void;
};

export type SocketAddress = { url: string; token: string };
export type Socket = { close(): void };
/** `send` drops its frame unless the socket is open. */
export type DuplexSocket = Socket & { send(data: string): void };

export type OpenSocket = (address: SocketAddress, handlers: SocketHandlers) => DuplexSocket;

export interface Connectivity {
  /** True while the state is unknown. */
  isOnline(): boolean;
  /** `listener` runs when the result of `isOnline` changes. */
  subscribe(listener: () => void): Unsubscribe;
  /** Points the reachability check at the server. Called at start-up and when the address changes. */
  setServerUrl(serverUrl: string): void;
}
