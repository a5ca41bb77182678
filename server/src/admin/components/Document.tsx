import { kebabCase, mapKeys } from 'es-toolkit';
import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

import { brandColors } from '../../brand.js';
import { Logo } from '../../Logo.js';
import { ASSETS_PATH } from '../paths.js';

const STYLESHEETS = [
  ...['400', '500', '600', '700'].map((weight) => `poppins/${weight}`),
  ...['base', 'layout', 'controls', 'feedback', 'filters', 'lists', 'listing'].map(
    (name) => `styles/${name}`,
  ),
];
const COLOR_VARIABLES = mapKeys(brandColors, (_color, name) => `--${kebabCase(name)}`);
const FAVICON_SVG = renderToString(
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-8 -8 64 64">
    <rect x="-8" y="-8" width="64" height="64" rx="14" fill={brandColors.primary} />
    <Logo size={48} />
  </svg>,
);

export function Document({ title, children }: { title: string; children: ComponentChildren }): VNode {
  return (
    <html lang="en-IN" style={COLOR_VARIABLES}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content={brandColors.primary} />
        <title>{`${title} · Deskari back office`}</title>
        <link rel="icon" href={`data:image/svg+xml,${encodeURIComponent(FAVICON_SVG)}`} />
        {STYLESHEETS.map((name) => (
          <link rel="stylesheet" href={`${ASSETS_PATH}/${name}.css`} />
        ))}
      </head>
      <body>{children}</body>
    </html>
  );
}
