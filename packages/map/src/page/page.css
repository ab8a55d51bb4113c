/* No ground of its own: until the first scene names a scheme, the app's shows through. */
body {
  margin: 0;
  overflow: hidden;
  font-family: 'IBM Plex Sans Arabic', sans-serif;
  font-weight: 500;
  user-select: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

.map {
  position: fixed;
  inset: 0;
  background: var(--abroad);
  direction: ltr;
}
