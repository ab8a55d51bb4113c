.pin svg {
  display: block;
  filter: drop-shadow(0 2px 2px rgb(0 0 0 / 30%));
  transform-origin: bottom;
  transition: transform 120ms;
}

.pin.leaflet-marker-draggable:active svg {
  transform: scale(1.15);
}

.pin path {
  fill: var(--action);
  stroke: var(--on-action);
}

.pin circle {
  fill: var(--on-action);
}

.area {
  fill: var(--brand);
  fill-opacity: 0.14;
  stroke: var(--brand);
  stroke-width: 2;
}
