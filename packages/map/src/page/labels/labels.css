/* Above the approximate area and below the pin. */
.leaflet-pane.leaflet-labels-pane {
  z-index: 450;
}

.label {
  display: flex;
  align-items: center;
  justify-content: center;
  box-sizing: border-box;
  height: 100%;
  color: var(--text);
  white-space: nowrap;
  text-shadow:
    1px 1px 1px var(--land),
    1px -1px 1px var(--land),
    -1px 1px 1px var(--land),
    -1px -1px 1px var(--land),
    1.5px 0 1px var(--land),
    -1.5px 0 1px var(--land),
    0 1.5px 1px var(--land),
    0 -1.5px 1px var(--land);
}

.town,
.village {
  color: var(--text-soft);
}

.district {
  color: var(--text-faint);
}

.dot {
  position: absolute;
  inset: 0;
  width: 5px;
  height: 5px;
  margin: auto;
  border: 1px solid var(--land);
  border-radius: 50%;
  background: currentColor;
}

.shield {
  border: 1px solid var(--text-faint);
  border-radius: 5px;
  background: var(--card);
  text-shadow: none;
}

.fuel {
  border: 1px solid var(--cold-edge);
  border-radius: 50%;
  background: var(--cold-tint);
  color: var(--cold);
}
