import { DeviceEventEmitter } from "react-native";

import { webSocketModule } from "@/test/fakes/native";

import { openSocket } from "./socket";

function openTestSocket() {
  const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
  const socket = openSocket({ url: "wss://lovesprig.example/ws", token: "token" }, handlers);
  const id = webSocketModule.connect.mock.lastCall[3];
  return {
    ...handlers,
    socket,
    emitEvent: (name: string, event = {}) => DeviceEventEmitter.emit(name, { id, ...event }),
  };
}

it("authenticates with a header and passes on text frames", () => {
  const { emitEvent, onMessage } = openTestSocket();
  emitEvent("websocketMessage", { type: "text", data: '{"type":"ready"}' });

  expect(webSocketModule.connect.mock.lastCall.slice(0, 3)).toEqual([
    "wss://lovesprig.example/ws",
    null,
    { headers: { Authorization: "Bearer token" } },
  ]);
  expect(onMessage.mock.calls).toEqual([['{"type":"ready"}']]);
});

it("reports a failed handshake as one close", () => {
  const { emitEvent, onClose } = openTestSocket();
  emitEvent("websocketFailed", { message: "Expected HTTP 101 response but was '401 Unauthorized'" });
  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes again when a handshake completes after close", () => {
  const { socket, emitEvent, onMessage } = openTestSocket();
  socket.close();
  emitEvent("websocketOpen");
  emitEvent("websocketMessage", { type: "text", data: "{}" });

  expect(webSocketModule.close).toHaveBeenCalledTimes(2);
  expect(onMessage).not.toHaveBeenCalled();
});

it("sends a frame only while the socket is open", () => {
  const { socket, emitEvent } = openTestSocket();
  webSocketModule.send = jest.fn();
  socket.send("early");
  emitEvent("websocketOpen");
  socket.send("open");
  socket.close();
  socket.send("late");

  expect(webSocketModule.send.mock.calls).toEqual([["open", expect.any(Number)]]);
});
