import type { VNode } from 'preact';

import { brandColors } from '../../brand.js';
import { Logo } from '../../Logo.js';
import { buildSchemeLink, type LinkResource } from './appLinks.js';

const COPY_BY_RESOURCE: Record<LinkResource, { heading: string; description: string }> = {
  spaces: {
    heading: 'See this workspace',
    description: 'Its photos, prices and reviews are in the Deskari app.',
  },
  enquiries: {
    heading: 'Continue your enquiry',
    description: 'Read the latest messages and reply in the Deskari app.',
  },
};

export function AppLinkPage({ resource, id }: { resource: LinkResource; id: string }): VNode {
  const { heading, description } = COPY_BY_RESOURCE[resource];
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="description" content={description} />
        <title>{heading} · Deskari</title>
      </head>
      <body style={styles.body}>
        <main style={styles.card}>
          <div style={styles.header}>
            <Logo size={72} />
            <div>Deskari</div>
          </div>
          <div style={styles.content}>
            <h1 style={styles.heading}>{heading}</h1>
            <p style={styles.description}>{description}</p>
            <a href={buildSchemeLink(resource, id)} style={styles.button}>
              Open in Deskari
            </a>
            <p style={styles.hint}>Nothing happens? Open this link on a phone that has the app.</p>
          </div>
        </main>
      </body>
    </html>
  );
}

const styles = {
  body: {
    display: 'grid',
    placeItems: 'center',
    minHeight: '100dvh',
    margin: '0',
    background: brandColors.background,
    color: brandColors.text,
    font: '15px/22px Poppins, Roboto, Helvetica, Arial, sans-serif',
    textAlign: 'center',
  },
  card: {
    maxWidth: '380px',
    margin: '20px',
    overflow: 'hidden',
    borderRadius: '26px',
    background: brandColors.surface,
    boxShadow: `0 8px 28px ${brandColors.border}`,
  },
  header: {
    padding: '36px 28px 28px',
    background: brandColors.primary,
    color: brandColors.surface,
    fontSize: '28px',
    lineHeight: '36px',
    fontWeight: '700',
  },
  content: { padding: '28px 20px', textWrap: 'balance' },
  heading: { margin: '0', fontSize: '22px', lineHeight: '30px', fontWeight: '600' },
  description: { margin: '8px 0 28px', color: brandColors.textSecondary },
  button: {
    display: 'block',
    padding: '15px',
    borderRadius: '14px',
    background: brandColors.accent,
    color: brandColors.text,
    fontWeight: '600',
    textDecoration: 'none',
  },
  hint: { margin: '16px 0 0', color: brandColors.textSecondary, fontSize: '13px', lineHeight: '19px' },
};
