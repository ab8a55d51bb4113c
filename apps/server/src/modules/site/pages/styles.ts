import { colorRoles, radius, type ColorRoles } from '@qaris/tokens';

function variables({
  page,
  card,
  hairline,
  text,
  textSoft,
  action,
  brand,
  warning,
}: ColorRoles): string {
  return `--page:${page};--card:${card};--line:${hairline};--text:${text};--soft:${textSoft};--action:${action};--brand:${brand.ink};--note:${warning.tint};--on-note:${warning.ink}`;
}

export const STYLES = `
:root{${variables(colorRoles.light)}}
@media(prefers-color-scheme:dark){:root{${variables(colorRoles.dark)}}}
*{box-sizing:border-box;margin:0}
body{display:flex;flex-direction:column;min-height:100dvh;background:var(--page);color:var(--text);font:16px/1.7 system-ui,sans-serif;overflow-wrap:anywhere}
header,main,footer{padding-inline:max(16px,50% - 304px)}
header,footer{display:flex;flex-wrap:wrap;gap:0 16px;align-items:center;padding-block:6px;background:var(--card)}
header{justify-content:space-between;border-bottom:1px solid var(--line)}
footer{justify-content:center;margin-top:auto;border-top:1px solid var(--line);font-size:14px}
a{color:var(--brand);padding:10px 0}
footer a{color:var(--soft)}
header a:first-child{font-size:22px;font-weight:700;text-decoration:none;padding:4px 0}
main{display:grid;grid-template-columns:100%;gap:12px;padding-block:16px 24px}
h1{font-size:22px;line-height:1.55}h2{font-size:16px}
section,dl div{padding:10px 16px;background:var(--card);border:1px solid var(--line);border-radius:${radius.card}px;white-space:pre-line}
dl{display:grid;grid-template-columns:1fr 1fr;gap:8px}dt{font-size:12px}dd{font-weight:600}
dt,p{color:var(--soft)}
.photos{display:flex;gap:8px;overflow-x:auto;scroll-snap-type:x mandatory}
.photos img{flex:1 0 90%;min-width:0;aspect-ratio:4/3;object-fit:cover;border-radius:${radius.card}px;scroll-snap-align:center}
.price{font-size:22px;color:var(--brand)}
.note{padding:10px 16px;font-size:14px;background:var(--note);color:var(--on-note);border-radius:${radius.control}px}
.pinned{position:sticky;bottom:12px}
.button{padding:12px;text-align:center;font-weight:600;text-decoration:none;background:var(--action);color:#fff;border-radius:${radius.control}px}`;
