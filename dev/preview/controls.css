/* Size containment lets the phone alone set the height of the row. */
.panel {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 12px;
  width: 240px;
  padding: 0;
  border: 0;
  contain: size;
}
.panel:disabled {
  opacity: 0.5;
}

.card {
  display: grid;
  gap: 6px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}
h2 {
  color: var(--textMuted);
  font-size: 13px;
}
.row {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 30px;
}
.row span {
  flex: 1;
}
label.row {
  cursor: pointer;
}
.logins button {
  width: 68px;
}
.requests {
  overflow-y: auto;
  overflow-wrap: anywhere;
  font-size: 13px;
}
.requests .row {
  min-height: auto;
}

button,
select {
  height: 32px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--surfaceTint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
select {
  padding: 0 6px;
}
button:hover {
  box-shadow: inset 0 0 0 1px var(--primary);
}
button:active {
  opacity: 0.65;
}
button[aria-pressed="true"] {
  background: var(--primary);
  color: var(--surface);
}
.clock button {
  background: var(--surface);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

[role="switch"] {
  appearance: none;
  width: 36px;
  height: 22px;
  padding: 3px;
  border-radius: 11px;
  background: var(--outline);
  cursor: pointer;
}
[role="switch"]::before {
  content: "";
  display: block;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--surface);
  transition: translate 120ms;
}
[role="switch"]:checked {
  background: var(--primary);
}
[role="switch"]:checked::before {
  translate: 14px;
}
