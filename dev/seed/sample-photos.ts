import { createEmptyContent, type NoteContent, RENDER_HEIGHT_PX, RENDER_WIDTH_PX } from "@lovesprig/core";
import sharp from "sharp";

import { renderNote } from "./render-note";
import { INK_COLORS } from "../../constants/brush";

const RIDGE_COUNT = 5;
const RIDGE_STEP_PX = 6;

const SCENES = [
  { caption: "Wish you were here", description: "Sunset over the hills", sky: ["#F6B7C4", "#FFE0A8"], land: "#57366B" },
  {
    caption: "Made it to the top!",
    description: "Blue mountains at noon",
    sky: ["#A9D8F7", "#EEF8FF"],
    land: "#1F4A73",
  },
  { caption: "Café with a view", description: "A misty green valley", sky: ["#D5EBDD", "#FFF6D8"], land: "#1E5442" },
];

export type SampleNote = { content: NoteContent; render: Buffer; photo?: Buffer };

function formatRidge(ridgeIndex: number, phase: number, color: string): string {
  const points = Array.from({ length: RENDER_WIDTH_PX / RIDGE_STEP_PX + 1 }, (_, index) => {
    const x = index * RIDGE_STEP_PX;
    const relief = [1, 2.3, 5.1, 11.7].reduce((sum, rate) => sum + Math.sin((x / 130 + phase) * rate) / rate, 0);
    return `${x},${520 + ridgeIndex * 85 + 36 * relief}`;
  });
  const base = `${RENDER_WIDTH_PX},${RENDER_HEIGHT_PX} 0,${RENDER_HEIGHT_PX}`;
  return `<polygon points="${points.join(" ")} ${base}" fill="${color}" opacity="${0.22 + ridgeIndex * 0.12}"/>`;
}

/** Landscapes drawn in code, as photo notes. */
export function createSamplePhotos(): Promise<SampleNote[]> {
  return Promise.all(
    SCENES.map(async ({ caption, description, sky, land }, sceneIndex) => {
      const ridges = Array.from({ length: RIDGE_COUNT }, (_, index) =>
        formatRidge(index, index * 2.4 + sceneIndex, land),
      );
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${RENDER_WIDTH_PX}" height="${RENDER_HEIGHT_PX}">
        <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
        <rect width="100%" height="100%" fill="url(#sky)"/>
        <circle cx="${520 - sceneIndex * 160}" cy="390" r="70" fill="#FFFDF2"/>${ridges.join("")}
      </svg>`;
      const photo = await sharp(Buffer.from(svg)).jpeg().toBuffer();
      const content = {
        ...createEmptyContent("photo"),
        texts: [{ text: caption, x: 0.5, y: 0.16, scale: 1.1, color: INK_COLORS.Black }],
        description,
      };
      const captionLayer = { input: await renderNote(content), blend: "multiply" } as const;
      return { content, photo, render: await sharp(photo).composite([captionLayer]).png().toBuffer() };
    }),
  );
}
