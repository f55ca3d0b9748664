import { EventEmitter } from "node:events";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { ClientConnection, MAX_BUFFERED_BYTES } from "./ClientConnection";

let socket;
beforeEach(() => {
  vi.useFakeTimers();
  socket = Object.assign(new EventEmitter(), {
    bufferedAmount: 0,
    send: vi.fn(),
    ping: vi.fn(),
    close: vi.fn(),
    terminate: vi.fn(),
  });
});
afterEach(() => vi.useRealTimers());

it.each([
  ["realtime", 25_000],
  ["push", 180_000],
])("sends a %s heartbeat every %i ms until a ping goes unanswered", (channel, intervalMs) => {
  new ClientConnection(socket, channel, "hash");
  vi.advanceTimersByTime(intervalMs - 1);
  expect(socket.send).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  socket.emit("pong");
  vi.advanceTimersByTime(intervalMs);
  expect(socket.send.mock.calls).toEqual(Array(2).fill(['{"type":"heartbeat"}']));
  expect(socket.ping).toHaveBeenCalledTimes(2);
  expect(socket.terminate).not.toHaveBeenCalled();

  vi.advanceTimersByTime(intervalMs);

  expect(socket.terminate).toHaveBeenCalledOnce();
  socket.emit("close");
  expect(vi.getTimerCount()).toBe(0);
});

it("terminates a socket whose send buffer is full", () => {
  socket.bufferedAmount = MAX_BUFFERED_BYTES + 1;
  new ClientConnection(socket, "push", "hash").sendFrame({ type: "push" });
  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.terminate).toHaveBeenCalledOnce();
});

it("terminates a socket that does not complete the closing handshake", () => {
  new ClientConnection(socket, "realtime", "hash").close("revoked");
  expect(socket.close).toHaveBeenCalledWith(4401, "revoked");
  vi.advanceTimersByTime(2000);
  expect(socket.terminate).toHaveBeenCalledOnce();
});
