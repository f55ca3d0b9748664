import { type Point, StrokeBuilder } from "@lovesprig/core";

/** The lines that one finger traces. Leaving the note ends a line, so that nothing runs along the edge. */
export class GestureTrace {
  pointCount = 0;
  private readonly builders = [new StrokeBuilder()];
  private lastOutsideSample: Point | null = null;

  constructor(
    private readonly maxPointCount: number,
    /** Called for each accepted point; `start` equals `end` for the first point of a line. */
    private readonly onSegment: (start: Point, end: Point) => void,
  ) {}

  addSample(sample: Point): void {
    const isInside = sample.every((coordinate) => coordinate >= 0 && coordinate <= 1);
    if (isInside && this.lastOutsideSample) {
      this.builders.push(new StrokeBuilder());
      this.addPoint(this.lastOutsideSample);
    }
    if (isInside || !this.lastOutsideSample) this.addPoint(sample);
    this.lastOutsideSample = isInside ? null : sample;
  }

  getPath(): string {
    return this.builders.map((builder) => builder.getPath()).join("");
  }

  listLines(): Point[][] {
    return this.builders.map(({ points }) => points).filter((points) => points.length > 0);
  }

  private addPoint(sample: Point): void {
    const builder = this.builders.at(-1)!;
    if (this.pointCount >= this.maxPointCount || !builder.addSample(sample)) return;
    this.pointCount += 1;
    const end = builder.points.at(-1)!;
    this.onSegment(builder.points.at(-2) ?? end, end);
  }
}
