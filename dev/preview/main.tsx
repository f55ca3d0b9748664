import { createRoot } from "react-dom/client";

import { COLORS_BY_SCHEME, type ColorName } from "@/constants/theme";

import { Preview } from "./preview";

const { light, dark } = COLORS_BY_SCHEME;
for (const name of Object.keys(light) as ColorName[])
  document.documentElement.style.setProperty(`--${name}`, `light-dark(${light[name]}, ${dark[name]})`);

createRoot(document.getElementById("root")!).render(<Preview />);
