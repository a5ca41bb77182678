import type { VNode } from 'preact';

import { Icon, type IconName } from './Icon.js';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  link: { label: string; path: string };
}

export function ArchIllustration({ icon }: { icon: IconName }): VNode {
  return (
    <div class="arch">
      <svg viewBox="0 0 146 138" aria-hidden="true">
        <path d="M20 136V67C20 35 52 25 73 0c21 25 53 35 53 67v69z" fill="var(--illustration)" />
        <path
          d="M2 136h142"
          stroke="var(--text-on-primary-secondary)"
          stroke-width="3"
          stroke-linecap="round"
        />
        <circle cx="120" cy="48" r="13" fill="var(--accent)" />
      </svg>
      <Icon name={icon} />
    </div>
  );
}

export function EmptyState({ icon, title, text, link }: EmptyStateProps): VNode {
  return (
    <div class="card empty-state">
      <ArchIllustration icon={icon} />
      <h2>{title}</h2>
      <p>{text}</p>
      <a class="button primary" href={link.path}>
        {link.label}
      </a>
    </div>
  );
}
