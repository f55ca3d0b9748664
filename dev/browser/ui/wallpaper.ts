/** Top and bottom of the home screen's gradient. The preview continues it behind the status bar. */
export const WALLPAPER_COLORS = { light: ["#F6C6D4", "#C9D3F2"], dark: ["#4A2C44", "#1C2240"] } as const;
