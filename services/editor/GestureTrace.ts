import { type BrushDynamics, type LineGeometry, type Point, type StrokeBuilder } from "@lovesprig/core";

type LineBuilder = Omit<StrokeBuilder, "addSample"> & { addSample(sample: Point, dynamics?: BrushDynamics): boolean };

/** The lines that one finger traces. Leaving the note ends a line, so that nothing runs along the edge. */
export class GestureTrace {
  pointCount = 0;
  private readonly builders: LineBuilder[];
  private lastOutsideSample: Point | null = null;

  constructor(
    private readonly createBuilder: () => LineBuilder,
    private readonly maxPointCount: number,
    /** Called for each accepted point; `start` equals `end` for the first point of a line. */
    private readonly onSegment: (start: Point, end: Point) => void,
  ) {
    this.builders = [createBuilder()];
  }

  addSample(sample: Point, dynamics?: BrushDynamics): void {
    const isInside = sample.every((coordinate) => coordinate >= 0 && coordinate <= 1);
    if (isInside && this.lastOutsideSample) {
      this.builders.push(this.createBuilder());
      this.addPoint(this.lastOutsideSample, dynamics);
    }
    if (isInside || !this.lastOutsideSample) this.addPoint(sample, dynamics);
    this.lastOutsideSample = isInside ? null : sample;
  }

  getPath(): string {
    return this.builders.map((builder) => builder.getPath()).join("");
  }

  listLines(): LineGeometry[] {
    return this.builders.filter(({ points }) => points.length > 0).map((builder) => builder.getGeometry());
  }

  private addPoint(sample: Point, dynamics?: BrushDynamics): void {
    const builder = this.builders.at(-1)!;
    if (this.pointCount >= this.maxPointCount || !builder.addSample(sample, dynamics)) return;
    this.pointCount += 1;
    const end = builder.points.at(-1)!;
    this.onSegment(builder.points.at(-2) ?? end, end);
  }
}
