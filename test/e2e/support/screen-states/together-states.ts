import { CANVAS_SOCKET_PATH, type ElementContent } from "@lovesprig/core";
import { randomUUID } from "node:crypto";

import { createNoteText } from "../../../support/api-requests";
import { openSocket } from "../../../support/test-socket";
import { getDialogButton } from "../account";
import { drawStroke, expectStrokeCount, getButton, openCanvas } from "../editor";
import { HEART_STROKE } from "../heart-stroke";
import { expectImageLoaded } from "../notes";
import type { StateGroup } from "./state-group";

export const TOGETHER_STATES: StateGroup = {
  name: "shared canvas",
  routeNames: ["Tabs", "Home", "Canvas", "SharedCanvas"],
  async visitStates({ server, user, partner, texts, openPhone, inspectState }) {
    const { page, setAirplaneMode } = await openPhone({ account: user });
    const addElement = (content: ElementContent) =>
      server.callApi(partner, "POST", "/canvas/operations", {
        coupleId: partner.coupleId,
        operations: [{ id: randomUUID(), version: 1, content }],
      });
    await server.callApi(partner, "POST", "/canvas/invitation");
    await inspectState("invitation", "Draw", page.getByTestId("arrival-banner"));
    await openCanvas(page);
    await page.getByTestId("arrival-banner").waitFor({ state: "hidden" });
    await inspectState("private canvas", "Draw together");
    await getButton(page, "Draw together").click();
    await inspectState("alone", "Close", /will see what you draw/);

    const { webSocket } = await openSocket(partner, CANVAS_SOCKET_PATH);
    await addElement({ strokes: [{ color: "#E5322D", width: 12, points: HEART_STROKE }] });
    await addElement({ texts: [{ ...createNoteText(texts.noteText), y: 0.9 }] });
    await expectStrokeCount(page, 1);
    await drawStroke(page, [
      [0.2, 0.1],
      [0.8, 0.1],
    ]);
    for (const frame of [
      { type: "down", point: [350, 400], style: { color: "#2F6FDE", width: 12 } },
      [420, 520, 160, 0, 70, -120],
    ])
      webSocket.send(JSON.stringify(frame));
    await inspectState("partner drawing", "Send", page.getByTestId("partner-line"));
    for (const frame of [{ type: "up" }, { type: "heart", point: [500, 480] }]) webSocket.send(JSON.stringify(frame));
    await inspectState("fingers meeting", "Send", page.getByTestId("meeting-heart"));

    await getButton(page, "Note options").click();
    await getButton(page, "Clear the canvas").click();
    await inspectState("clear", "Keep editing");
    await getDialogButton(page, "Keep editing").click();
    await setAirplaneMode(true);
    await inspectState("offline", "Send", /Your part is saved/);
    await setAirplaneMode(false);
    await getButton(page, "Send").click();
    await expectImageLoaded(page.getByRole("dialog"));
    await inspectState("finished", "Done", /^You sent it/);
    await getDialogButton(page, "Done").click();
    await page.getByRole("dialog").waitFor({ state: "hidden" });
    await inspectState("Home, partner present", "Draw", /is on your shared canvas/);
    webSocket.close();
  },
};
