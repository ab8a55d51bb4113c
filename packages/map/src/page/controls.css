button {
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

.zoom {
  position: fixed;
  inset-inline-end: var(--inset);
  bottom: var(--inset);
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: var(--shadow);
}

.zoom button {
  display: grid;
  place-items: center;
  width: var(--target);
  height: var(--target);
  color: var(--text);
  outline-offset: -4px;
}

.zoom button + button {
  box-shadow: 0 -1px var(--hairline);
}

.zoom button:disabled {
  color: var(--outline);
}

.zoom button:enabled:active,
.attribution:active span {
  background: var(--hairline);
}

/* The text is small, and the target around it is not. */
.attribution {
  position: fixed;
  inset-inline-start: 0;
  bottom: 0;
  display: flex;
  align-items: flex-end;
  height: var(--target);
  padding: 8px;
}

.attribution span {
  padding: 0 8px;
  border-radius: var(--radius);
  background: var(--card);
  color: var(--text-soft);
  font-size: 12px;
  line-height: 20px;
  white-space: nowrap;
}
