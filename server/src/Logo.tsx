import type { VNode } from 'preact';

import { brandColors } from './brand.js';

/** The arch mark, for a web page. It needs a dark background. */
export function Logo({ size }: { size: number }): VNode {
  return (
    <svg width={size} height={size} viewBox="0 0 48 48" fill="none" stroke-linecap="round" aria-hidden="true">
      <path
        d="M9 43V23c0-9 9-12 15-19 6 7 15 10 15 19v20"
        stroke={brandColors.surface}
        stroke-width="4"
        stroke-linejoin="round"
      />
      <circle cx="24" cy="22" r="4" fill={brandColors.accent} />
      <path d="M16 32h16M19 32v11M29 32v11" stroke={brandColors.accent} stroke-width="3.5" />
    </svg>
  );
}
