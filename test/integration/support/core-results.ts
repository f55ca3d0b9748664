import {
  canonicalizeCode,
  countGraphemes,
  createFill,
  createTaperedWidths,
  displayNameSchema,
  eraseStrokes,
  foldTypedInput,
  getContentVersion,
  getStrokePath,
  idSchema,
  instantSchema,
  isBlank,
  isolateDirection,
  milestoneFieldsSchema,
  noteContentSchema,
  noteTextValueSchema,
  type Point,
  quantizePoint,
  recognizeShape,
  sliceStrokes,
  stringifyStrokes,
  type Stroke,
  usernameSchema,
} from "@lovesprig/core";
import type * as z from "zod";

const TEXTS = [
  "",
  " Mia_01 ",
  "a\r\nb",
  "\u200b\u2060\u3000",
  "e\u0301\u00e9ß İ",
  "👨‍👩‍👧‍👦🇳🇴👍🏽❤️",
  "क्षि 한국어",
  "שלום مرحبا",
  "ａｂ０１－٣४",
  "“it’s” — ok。",
  "a\0b",
  "\ud83d",
  "💐".repeat(500),
];

function createEllipse(radiusX: number, radiusY: number): Point[] {
  return Array.from({ length: 61 }, (_, index) => {
    const angle = (index / 30) * Math.PI;
    return quantizePoint([0.5 + radiusX * Math.cos(angle), 0.5 + radiusY * Math.sin(angle)]);
  });
}

function parseValue(schema: z.ZodType, value: unknown) {
  const { data, error } = schema.safeParse(value);
  return error ? { issues: error.issues.map(({ code, path }) => [code, ...path]) } : { data };
}

/** Returns the results of `core` for fixed inputs. It uses neither `Intl` nor `TextEncoder`, which the Hermes VM lacks. */
function computeCoreResults() {
  const color = "#C2185B";
  const outline: Stroke = { color, width: 8, points: createEllipse(0.3, 0.24) };
  const arc = createEllipse(0.4, 0.1).slice(0, 25);
  const brush: Stroke = { color, width: 24, tool: "brush", points: arc, pointWidths: createTaperedWidths(arc, 24) };
  const strokes = [outline, brush, createFill([outline, brush], [0.5, 0.4], "#FFD54F")!];
  const content = { kind: "drawing", strokes, texts: [{ text: "hi 🌱", x: 0.5, y: 0.5, scale: 1, color }] };
  return {
    text: TEXTS.map((text) =>
      [countGraphemes, isBlank, isolateDirection, foldTypedInput, canonicalizeCode].map((compute) => compute(text)),
    ),
    geometry: {
      json: stringifyStrokes(strokes),
      paths: strokes.map(getStrokePath),
      erasedStrokes: eraseStrokes(strokes, { start: [0.5, 0.1], end: [0.55, 0.9], radiusPx: 20 }),
      replayedStrokes: sliceStrokes(strokes, 0.7),
      shape: recognizeShape(outline.points, 50),
    },
    schemas: {
      texts: [displayNameSchema, usernameSchema, noteTextValueSchema].map((schema) =>
        TEXTS.map((text) => parseValue(schema, text)),
      ),
      contents: [content, { ...content, strokes: [{ color: "red", width: 1.5, points: [[2, NaN]] }] }, null].map(
        (value) => parseValue(noteContentSchema, value),
      ),
      contentVersion: getContentVersion(noteContentSchema.parse(content)),
      milestones: ["2024-02-29", "2023-02-29", "0001-01-01"].map((date) =>
        parseValue(milestoneFieldsSchema, { title: " First date ", date, remindYearly: true }),
      ),
      ids: ["6F9619FF-8B86-4011-B42D-00C04FC964FF", "1"].map((id) => parseValue(idSchema, id)),
      instants: ["2027-01-08T06:00:00.000+05:45", "2027-01-08"].map((instant) => parseValue(instantSchema, instant)),
    },
  };
}

/** Escapes every non-ASCII code unit, so that an unpaired surrogate survives the VM's UTF-8 output. */
export function stringifyCoreResults(): string {
  return JSON.stringify(computeCoreResults()).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}
