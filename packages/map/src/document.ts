import type { Sheet } from './sheets';

/** Everything is inline, so no address needs to be allowed. */
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

export interface EmbeddedLayer {
  name: string;
  sheets: Sheet[];
}

/** A name must not close its block, and a web view reads pure ASCII faster. */
function escapeJson(json: string): string {
  return json.replace(
    /[<\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** One line for each sheet: its reach, a tab, and JSON that is parsed only when a view needs it. */
function dataBlock({ name, sheets }: EmbeddedLayer): string {
  const lines = sheets.map(
    ({ reach, features }) => `${JSON.stringify(reach)}\t${escapeJson(JSON.stringify(features))}`,
  );
  return `<script type="text/plain" id="layer-${name}">${lines.join('\n')}</script>`;
}

export function pageDocument(script: string, style: string, layers: EmbeddedLayer[]): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta name="format-detection" content="telephone=no">
<title>Qaris</title>
<style>${style}</style>
</head>
<body>
${layers.map(dataBlock).join('\n')}
<script>${script}</script>
</body>
</html>
`;
}
