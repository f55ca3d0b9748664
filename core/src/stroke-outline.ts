// The outline of a line whose width varies.
import type { Stroke } from "./note-content";
import { flattenCurve, formatPosition } from "./stroke-path";

const CURVE_TOLERANCE_PX = 0.2;
const MIN_VERTEX_SPACING_PX = 0.5;
/** A turn gets a round join when a single point would be this far from it. */
const JOIN_TOLERANCE_PX = 0.1;

type Vertex = { x: number; y: number; radius: number };

function formatOffset({ x, y, radius }: Vertex, angle: number): string {
  return formatPosition(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
}

/** Turns clockwise around `vertex`. Rounded ends would flatten an arc near a half turn, so that is drawn as two. */
function formatArc(vertex: Vertex, startAngle: number, turn: number): string {
  const command = `A${formatPosition(vertex.radius, vertex.radius)} 0 0 1 `;
  const firstHalf = turn > Math.PI / 2 ? command + formatOffset(vertex, startAngle + turn / 2) : "";
  return firstHalf + command + formatOffset(vertex, startAngle + turn);
}

/** Returns the left side of `vertices` and the cap at their end, starting with a position that has no command. */
function formatSide(vertices: Vertex[]): string {
  let path = "";
  let previousNormal = 0;
  let previousLength = 0;
  for (let index = 0; index < vertices.length - 1; index++) {
    const vertex = vertices[index]!;
    const next = vertices[index + 1]!;
    const normal = Math.atan2(vertex.x - next.x, next.y - vertex.y);
    const length = Math.hypot(next.x - vertex.x, next.y - vertex.y);
    const turn = ((normal - previousNormal + 3 * Math.PI) % (2 * Math.PI)) - Math.PI;
    const joinLength = vertex.radius * Math.abs(turn);
    if (index === 0) path = formatOffset(vertex, normal);
    else if (joinLength < Math.min(length, previousLength) && (joinLength * Math.abs(turn)) / 8 < JOIN_TOLERANCE_PX)
      path += `L${formatOffset(vertex, normal - turn / 2)}`;
    else {
      path += `L${formatOffset(vertex, previousNormal)}`;
      // An inner join passes through the vertex. Otherwise a tight curve folds the outline, which leaves a hole.
      path +=
        turn > 0
          ? formatArc(vertex, previousNormal, turn)
          : `L${formatPosition(vertex.x, vertex.y)}L${formatOffset(vertex, normal)}`;
    }
    previousNormal = normal;
    previousLength = length;
  }
  const end = vertices.at(-1)!;
  return `${path}L${formatOffset(end, previousNormal)}${formatArc(end, previousNormal, Math.PI)}`;
}

/** Returns SVG path data in render pixels, to be filled with the nonzero rule. */
export function formatOutlinePath(line: Omit<Stroke, "color">): string {
  const vertices: Vertex[] = [];
  flattenCurve(line, CURVE_TOLERANCE_PX, (x, y, widthPx) => {
    const previous = vertices.at(-1);
    // A repeated vertex has no direction.
    if (!previous || Math.hypot(x - previous.x, y - previous.y) > MIN_VERTEX_SPACING_PX)
      vertices.push({ x, y, radius: widthPx / 2 });
  });
  if (vertices.length === 1) vertices.push({ ...vertices[0]!, x: vertices[0]!.x + JOIN_TOLERANCE_PX });
  return `M${formatSide(vertices)}L${formatSide(vertices.reverse())}Z`;
}
