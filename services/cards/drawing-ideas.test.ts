import { DRAWING_IDEA_COUNT, getDrawingIdea } from "./drawing-ideas";

it("selects 60 distinct ideas of at most 50 characters", () => {
  const ideas = Array.from({ length: DRAWING_IDEA_COUNT }, (_, index) => getDrawingIdea(index));
  expect(new Set(ideas).size).toBe(60);
  expect(ideas.filter((idea) => !/^Draw .{1,45}$/.test(idea))).toEqual([]);
});

it("wraps an index outside the list", () => {
  expect(getDrawingIdea(3 * DRAWING_IDEA_COUNT)).toBe("Draw the place where you first met");
  expect(getDrawingIdea(-1)).toBe("Draw your initials carved into a tree");
});
