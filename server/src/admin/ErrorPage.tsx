import type { VNode } from 'preact';

import { ArchIllustration } from './components/EmptyState.js';
import { Layout } from './components/Layout.js';
import { LISTINGS_PATH } from './paths.js';

const CONTENT_BY_KIND = {
  notFound: {
    icon: 'compass',
    title: 'Page not found',
    text: 'The link may be mistyped, or what it led to has been removed.',
  },
  crossSite: {
    icon: 'shield',
    title: 'That form came from another site',
    text: 'Nothing was changed. Open the back office and try again from there.',
  },
  badRequest: {
    icon: 'document',
    title: 'Couldn’t read that form',
    text: 'It was incomplete or larger than 64 KB. Nothing was changed. Go back and try again.',
  },
  serverError: {
    icon: 'cloud-offline',
    title: 'Something went wrong',
    text: 'The problem is on our side. Reload this page in a moment to try again.',
  },
} as const;

type ErrorKind = keyof typeof CONTENT_BY_KIND;

export function getErrorKind(status: number): ErrorKind {
  if (status >= 500) return 'serverError';
  return status === 404 ? 'notFound' : 'badRequest';
}

export function ErrorPage({ kind }: { kind: ErrorKind }): VNode {
  const { icon, title, text } = CONTENT_BY_KIND[kind];
  return (
    <Layout title={title}>
      <div class="empty-state">
        <ArchIllustration icon={icon} />
        <h1>{title}</h1>
        <p>{text}</p>
        <a class="button primary" href={LISTINGS_PATH}>
          Go to listings
        </a>
      </div>
    </Layout>
  );
}
