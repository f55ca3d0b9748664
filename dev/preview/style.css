@import "./controls.css";
@import "./phone-frame.css";

@font-face {
  font-family: Nunito;
  font-weight: 400;
  src: url("../../assets/fonts/Nunito-SemiBold.ttf");
}
@font-face {
  font-family: Nunito;
  font-weight: 700;
  src: url("../../assets/fonts/Nunito-ExtraBold.ttf");
}

* {
  box-sizing: border-box;
  margin: 0;
}

/* main.tsx sets the colour variables from the app's theme. */
:root {
  color-scheme: light dark;
  background: light-dark(color-mix(in srgb, var(--surfaceTint) 60%, var(--background)), var(--background));
  color: var(--text);
  font:
    14px/1.35 Nunito,
    sans-serif;
}

#root {
  display: grid;
  grid-template-rows: 56px auto;
  justify-content: safe center;
  align-content: center;
  min-height: 100vh;
  padding: 0 16px 16px;
}

header,
h1,
.clock {
  display: flex;
  align-items: center;
  gap: 8px;
}
header {
  justify-content: space-between;
}
h1 {
  font-size: 20px;
}
h1 img {
  width: 32px;
  border-radius: 9px;
}
h1 span {
  color: var(--textMuted);
  font-weight: 400;
}
time {
  margin-right: 4px;
  font-weight: 700;
}
[role="alert"] {
  color: var(--danger);
}

main {
  display: flex;
  gap: 24px;
}
section {
  display: flex;
  gap: 16px;
}
section:last-child {
  flex-direction: row-reverse;
}
