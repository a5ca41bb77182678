import type { VNode } from 'preact';

export interface BadgeProps {
  tone: 'success' | 'warning' | 'danger' | 'neutral';
  label: string;
}

export function Badge({ tone, label }: BadgeProps): VNode {
  return <span class={`badge tone-${tone}`}>{label}</span>;
}
