import type { ComponentChildren, VNode } from 'preact';

import { Icon } from './Icon.js';

interface PageHeadingProps {
  title: string;
  subtitle?: ComponentChildren;
  parent?: { label: string; path: string };
  /** The page's main action. */
  children?: ComponentChildren;
}

export function PageHeading({ title, subtitle, parent, children }: PageHeadingProps): VNode {
  return (
    <div class="page-heading">
      <div>
        {parent && (
          <a class="back-link" href={parent.path}>
            <Icon name="chevron-back" />
            {parent.label}
          </a>
        )}
        <h1>{title}</h1>
        {subtitle && <p class="subtitle">{subtitle}</p>}
      </div>
      {children}
    </div>
  );
}
