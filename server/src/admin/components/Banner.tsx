import type { ComponentChildren, VNode } from 'preact';
import { useContext } from 'preact/hooks';

import { PageContext } from '../pageContext.js';
import { Icon } from './Icon.js';

const ICON_BY_TONE = {
  success: 'checkmark-circle',
  warning: 'information-circle',
  danger: 'alert-circle',
} as const;

interface BannerProps {
  tone: keyof typeof ICON_BY_TONE;
  children: ComponentChildren;
}

export function Banner({ tone, children }: BannerProps): VNode {
  return (
    <div class={`banner tone-${tone}`} role={tone === 'success' ? 'status' : 'alert'}>
      <Icon name={ICON_BY_TONE[tone]} />
      <div>{children}</div>
    </div>
  );
}

/** The outcome of the form that led to this page. */
export function PageBanners(): VNode {
  const { notice, failure } = useContext(PageContext);
  return (
    <>
      {notice && <Banner tone="success">{notice}</Banner>}
      {failure?.message && <Banner tone="danger">{failure.message}</Banner>}
    </>
  );
}
