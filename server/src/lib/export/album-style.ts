import { BASE_STYLE } from "../pages/page-style";

export const ALBUM_STYLE = `${BASE_STYLE}
header, footer { padding: 48px 20px 8px; text-align: center; }
footer { padding-bottom: 40px; font-size: 14px; }
header p, footer, time { color: var(--muted); }
main { max-width: 1080px; margin: auto; padding: 0 20px; }
h1 { font-size: clamp(30px, 6vw, 48px); font-weight: 800; line-height: 1.15; margin: 8px 0; }
h1 span, a, .heart { color: var(--primary); }
h2 { font-size: 22px; font-weight: 800; margin: 36px 0 14px; }
ul { display: grid; gap: 16px; grid-template-columns: repeat(auto-fill, minmax(min(220px, 45%), 1fr)); padding: 0; }
li { list-style: none; background: var(--surface); border: 1px solid var(--tint); border-radius: 22px; overflow: hidden; }
.dates li, figcaption { padding: 12px 16px 14px; }
time { display: block; font-size: 13px; }
img { display: block; width: 100%; height: auto; border-bottom: 1px solid var(--tint); }
figcaption p { margin-top: 6px; font-size: 15px; white-space: pre-wrap; }
figcaption a { display: inline-block; margin-top: 6px; font-size: 13px; font-weight: 700; }
small { display: block; margin-top: 6px; font-size: 12px; color: var(--muted); }
.missing { display: grid; align-content: center; aspect-ratio: 4 / 5; padding: 16px; text-align: center; background: var(--tint); }
.heart { float: right; }
figcaption .reply { display: block; }
blockquote { margin: 10px 0 0; padding: 8px 12px; border-radius: 4px 14px 14px; background: var(--tint); font-size: 15px; }
cite { display: block; font-size: 13px; font-style: normal; font-weight: 700; }
li:target { border-color: var(--primary); }
.empty { padding: 48px 0; text-align: center; color: var(--muted); }
@media print { li { break-inside: avoid; } h2 { break-after: avoid; } }
`;
