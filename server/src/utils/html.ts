import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

/** Renders a JSX page. Text and attribute values are escaped. */
export function renderHtmlDocument(page: VNode): string {
  return `<!doctype html>${renderToString(page)}`;
}
