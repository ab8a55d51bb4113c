import { colorRoles } from '@qaris/tokens';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

const { page, card, hairline, text, textFaint, action } = colorRoles.light;

const STYLES = `
  body { margin: 0; font: 15px/1.6 system-ui, sans-serif; background: ${page}; color: ${text} }
  main { max-width: 1100px; margin: auto; padding: 24px; display: grid; gap: 0 24px;
    grid-template-columns: repeat(auto-fit, minmax(min(440px, 100%), 1fr)) }
  header { grid-column: 1 / -1 }
  h1, h2 { margin: 16px 0 8px }
  ul { list-style: none; margin: 0; padding: 0; background: ${card}; border: 1px solid ${hairline}; border-radius: 16px }
  li { display: flex; gap: 12px; align-items: center; justify-content: space-between; padding: 10px 16px }
  li + li { border-top: 1px solid ${hairline} }
  small { display: block; color: ${textFaint} }
  a { color: ${action}; font-weight: 600 }
  button { font: inherit; font-weight: 600; padding: 12px 20px; border: 0; border-radius: 12px; background: ${action}; color: white; cursor: pointer }
  button + button { margin-inline-start: 12px; background: ${text} }
  iframe { width: 100%; height: 420px; border: 0 }`;

export function devPage(title: string, body: ComponentChildren, refreshSeconds?: number): string {
  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {refreshSeconds && <meta http-equiv="refresh" content={String(refreshSeconds)} />}
        <title>{title}</title>
        <style>{STYLES}</style>
      </head>
      <body>{body}</body>
    </html>,
  )}`;
}
