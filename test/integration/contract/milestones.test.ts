import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";

import { createCouple, describeContract, expectError, INSTANT } from "./contract-support";

describeContract(() => {
  it("creates, updates and deletes a milestone idempotently", async () => {
    const { sender, recipient, couple } = await createCouple();
    const request = { id: randomUUID(), title: " First date ", date: "2024-02-29", remindYearly: true };
    await sender.api.milestones.createMilestone(request);
    await sender.api.milestones.createMilestone(request);
    await recipient.api.milestones.updateMilestone(request.id, { ...request, date: "2024-03-01" });
    expect((await sender.api.milestones.listMilestones()).milestones).toEqual([
      {
        ...request,
        title: "First date",
        date: "2024-03-01",
        coupleId: couple.id,
        createdBy: sender.user.id,
        createdAt: INSTANT,
      },
    ]);
    await sender.api.milestones.deleteMilestone(request.id);
    await sender.api.milestones.deleteMilestone(request.id);
    await expectError(sender.api.milestones.updateMilestone(request.id, request), 404, "NOT_FOUND");
  });
});
