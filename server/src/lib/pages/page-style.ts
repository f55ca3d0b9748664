/** The app's colours and page background. The exported album uses them too. */
export const BASE_STYLE = `
:root {
  color-scheme: light dark;
  --background: #fff7f5; --surface: #ffffff; --tint: #fce6ec;
  --text: #3a2c33; --muted: #6f5e66; --primary: #b5365f; --leaf: #2b7457;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1e171b; --surface: #2b2127; --tint: #432833;
    --text: #f7ecef; --muted: #c2afb7; --primary: #f29ab6; --leaf: #7fd0a8;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: linear-gradient(var(--tint), var(--background) 340px) no-repeat var(--background);
  color: var(--text); font: 16px/1.45 Nunito, ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere;
}`;

export const PAGE_STYLE = `${BASE_STYLE}
@font-face { font-family: Nunito; font-weight: 400; font-display: swap; src: url(page-assets/regular.ttf); }
@font-face { font-family: Nunito; font-weight: 700; font-display: swap; src: url(page-assets/bold.ttf); }
:root { --border: #f3dce2; --outline: #a08892; --danger: #b3261e; }
@media (prefers-color-scheme: dark) { :root { --border: #43313a; --outline: #85707a; --danger: #ff9c94; } }
[hidden], [role="alert"]:empty { display: none !important; }
body { max-width: 592px; margin: auto; padding: clamp(16px, 5vh, 48px) 16px 24px; }
header, footer, .centered { text-align: center; }
header { margin-bottom: 20px; }
header img { display: block; width: clamp(56px, 11vh, 96px); height: auto; margin: 0 auto 4px; }
header p, footer, small { color: var(--muted); text-wrap: balance; }
h1 { font-size: clamp(24px, 7vw, 30px); line-height: 1.25; margin-bottom: 4px; }
h2 { font-size: 18px; }
main, .card, label { display: grid; gap: 12px; }
.card { padding: 20px; border: 1px solid var(--border); border-radius: 22px; background: var(--surface); }
.card h2:not(:first-child) { margin-top: 8px; }
.card h2 + p { margin-top: -8px; }
a { color: var(--primary); font-weight: 700; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
.button {
  display: grid; place-items: center; min-height: 50px; padding: 8px 16px; border: 0; border-radius: 14px;
  background: var(--primary); color: var(--surface); font: inherit; font-size: 17px; font-weight: 700;
  text-align: center; text-decoration: none; cursor: pointer;
}
.button:active, .button:disabled { opacity: 0.65; }
.secondary { background: var(--tint); color: var(--primary); }
.danger { background: var(--danger); }
.code { padding: 12px; border-radius: 14px; background: var(--tint); }
.code strong { display: block; color: var(--primary); font-size: 32px; letter-spacing: 0.2em; user-select: all; }
label { gap: 4px; color: var(--muted); font-size: 14px; font-weight: 700; }
input {
  width: 100%; min-height: 50px; padding: 12px; border: 1px solid var(--outline); border-radius: 14px;
  background: var(--background); color: var(--text); font: inherit; font-size: 17px; font-weight: 400;
}
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; color: var(--text); font-size: 15px; }
.checkbox input { flex: none; width: 24px; min-height: 24px; accent-color: var(--primary); }
[role="alert"] { color: var(--danger); font-weight: 700; }
footer { margin-top: 16px; font-size: 14px; }
nav { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 16px; }
footer a { display: inline-grid; place-items: center; min-width: 44px; min-height: 44px; }
`;
