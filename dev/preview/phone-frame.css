.phone-slot {
  flex: none;
}

.phone {
  position: relative;
  padding: 0 10px;
  border-radius: 40px;
  background: #120d10;
  box-shadow:
    inset 0 0 0 2px #54464d,
    0 12px 28px -10px var(--scrim);
  color: #f7ecef;
  transform-origin: top left;
}

/* The camera and the home indicator. */
.phone::before,
.phone::after {
  content: "";
  position: absolute;
  left: 50%;
  border-radius: 6px;
  translate: -50%;
}
.phone::before {
  top: 12px;
  width: 12px;
  height: 12px;
  background: #352b31;
}
.phone::after {
  bottom: 9px;
  width: 110px;
  height: 4px;
  background: #85707a;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 34px;
  padding: 3px 22px 0;
  font-weight: 700;
}

iframe {
  display: block;
  width: 390px;
  height: 763px;
  border: 0;
  border-radius: 22px;
  background: var(--background);
}
