import { DeviceEventEmitter } from "react-native";

import type { Bytes, Socket } from "@/services/platform";
import type { InMemoryServer } from "@/test/fakes/InMemoryServer";

import { defineExpoModule, defineReactNativeModule } from "./module-registry";

type RequestInit = { method: string; headers: [string, string][] };
type ResponseData = { status: number; headers?: Record<string, string>; body: Promise<ArrayBuffer> };

const { SharedObject } = jest.requireMock("expo-modules-core");

export const handleRequest = jest.fn<Promise<ResponseData>, [url: string, init: RequestInit, body: Bytes | null]>();

class NativeResponse extends SharedObject {
  get status() {
    return this.data.status;
  }
  get _rawHeaders() {
    return Object.entries(this.data.headers ?? {});
  }
  arrayBuffer() {
    return this.data.body;
  }
  async text() {
    return Buffer.from(await this.data.body).toString();
  }
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}
  async start(url: string, init: RequestInit, body: Bytes | null) {
    this.response.data = await handleRequest(url, init, body);
  }
  cancel() {}
}

defineExpoModule("ExpoFetchModule", { NativeRequest, NativeResponse });

export const webSocketModule = defineReactNativeModule("WebSocketModule", { connect: jest.fn(), close: jest.fn() });
globalThis.WebSocket = jest.requireActual("react-native/Libraries/WebSocket/WebSocket").default;

let networkState = { type: "wifi", isConnected: true };
defineReactNativeModule("RNCNetInfo", { configure() {}, getCurrentState: async () => networkState });

export function setNetworkType(type: "wifi" | "cellular" | "unknown" | "none") {
  networkState = { type, isConnected: type !== "none" && type !== "unknown" };
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", networkState);
}

/** Routes native requests and sockets to `server`. */
export function connectToServer(server: InMemoryServer) {
  handleRequest.mockImplementation(async (url, init, bytes) => {
    const headers = Object.fromEntries(init.headers);
    const body = bytes && headers["Content-Type"] === "application/json" ? Buffer.from(bytes).toString() : bytes;
    const { signal } = new AbortController();
    const response = await server.fetch(url, { method: init.method, headers, body: body ?? undefined, signal });
    return {
      status: response.status,
      headers: { "content-type": response.headers.get("Content-Type") },
      body: response.arrayBuffer(),
    };
  });

  const socketsById = new Map<number, Socket>();
  webSocketModule.connect.mockImplementation((url, _protocols, { headers }, id) => {
    const socket = server.openSocket(
      { url, token: headers.Authorization.replace("Bearer ", "") },
      {
        onMessage: (data) => DeviceEventEmitter.emit("websocketMessage", { id, type: "text", data }),
        onClose: () => DeviceEventEmitter.emit("websocketClosed", { id, code: 1000 }),
      },
    );
    socketsById.set(id, socket);
  });
  webSocketModule.close.mockImplementation((_code, _reason, id) => socketsById.get(id)?.close());
}

beforeEach(() => {
  handleRequest.mockReset().mockRejectedValue(new Error("The host is unreachable"));
  webSocketModule.connect.mockReset();
  webSocketModule.close.mockReset();
  setNetworkType("wifi");
});
