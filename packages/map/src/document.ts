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
  json: string;
}

/** The browser skips a JSON block, so a layer is parsed only when the page asks for it. */
function dataBlock({ name, json }: EmbeddedLayer): string {
  const escaped = json.replaceAll('<', '\\u003c');
  return `<script type="application/json" id="layer-${name}">${escaped}</script>`;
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
