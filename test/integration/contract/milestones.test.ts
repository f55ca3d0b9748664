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
        kind: "anniversary",
        isChosenForWidget: false,
        coupleId: couple.id,
        createdBy: sender.user.id,
        createdAt: INSTANT,
      },
    ]);
    await sender.api.milestones.deleteMilestone(request.id);
    await sender.api.milestones.deleteMilestone(request.id);
    await expectError(sender.api.milestones.updateMilestone(request.id, request), 404, "NOT_FOUND");
  });

  it("stores one widget choice for each partner", async () => {
    const { sender, recipient } = await createCouple();
    const { milestones } = sender.api;
    const fields = { title: "Birthday", date: "1999-05-01", remindYearly: true, kind: "birthday" } as const;
    const ids = [randomUUID(), randomUUID()] as const;
    const listChosenIds = async ({ api }: typeof sender) =>
      (await api.milestones.listMilestones()).milestones
        .filter(({ isChosenForWidget }) => isChosenForWidget)
        .map(({ id }) => id);
    for (const id of ids) {
      await milestones.createMilestone({ id, ...fields });
      await sender.api.milestones.chooseWidgetMilestone(id);
    }
    await expectError(milestones.chooseWidgetMilestone(randomUUID()), 404, "NOT_FOUND");
    expect(await listChosenIds(sender)).toEqual([ids[1]]);
    expect(await listChosenIds(recipient)).toEqual([]);
    expect((await milestones.updateMilestone(ids[1], fields)).milestone).toMatchObject({
      ...fields,
      isChosenForWidget: true,
    });
  });
});
