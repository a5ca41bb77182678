import type { VNode } from 'preact';

import { brandColors } from '../brand.js';
import type { EmailContent } from './emailContent.js';

export function EmailDocument(content: EmailContent): VNode {
  const { subject, heading, paragraphs, code, quote, details, action, footer } = content;
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={styles.body}>
        <div style={styles.column}>
          <div style={styles.header}>Deskari</div>
          <div style={styles.card}>
            <h1 style={styles.heading}>{heading}</h1>
            {paragraphs.map((paragraph) => (
              <p style={styles.paragraph}>{paragraph}</p>
            ))}
            {code && <p style={styles.code}>{code}</p>}
            {quote && <p style={styles.quote}>{quote}</p>}
            {details && (
              <table style={styles.details}>
                {details.map(({ label, value, url }) => (
                  <tr>
                    <th scope="row" style={styles.detailLabel}>
                      {label}
                    </th>
                    <td style={styles.detailValue}>
                      {url ? (
                        <a href={url} style={styles.link}>
                          {value}
                        </a>
                      ) : (
                        value
                      )}
                    </td>
                  </tr>
                ))}
              </table>
            )}
            {action && (
              <a href={action.url} style={styles.button}>
                {action.label}
              </a>
            )}
          </div>
          <p style={styles.footer}>{footer}</p>
        </div>
      </body>
    </html>
  );
}

const detailCell = { padding: '10px 0', borderTop: `1px solid ${brandColors.border}`, fontSize: '14px' };

// Mail clients drop style sheets, so every style is inline.
const styles = {
  body: {
    margin: '0',
    padding: '20px 12px',
    background: brandColors.background,
    color: brandColors.text,
    font: '15px/22px Poppins, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  },
  column: { maxWidth: '520px', margin: '0 auto', overflowWrap: 'anywhere' },
  header: {
    padding: '20px 28px',
    borderRadius: '18px 18px 0 0',
    borderBottom: `4px solid ${brandColors.accent}`,
    background: brandColors.primary,
    color: brandColors.surface,
    fontSize: '22px',
    fontWeight: '600',
  },
  card: { padding: '28px', borderRadius: '0 0 18px 18px', background: brandColors.surface },
  heading: { margin: '0 0 12px', fontSize: '22px', lineHeight: '30px', fontWeight: '600' },
  paragraph: { margin: '0 0 16px', color: brandColors.textSecondary },
  code: {
    margin: '0',
    padding: '20px',
    borderRadius: '12px',
    background: brandColors.primaryTint,
    color: brandColors.primary,
    fontSize: '32px',
    fontWeight: '700',
    letterSpacing: '8px',
    textAlign: 'center',
  },
  quote: {
    margin: '0 0 20px',
    padding: '12px 16px',
    borderRadius: '18px 18px 18px 4px',
    background: brandColors.primaryTint,
    whiteSpace: 'pre-wrap',
  },
  details: { width: '100%', margin: '0 0 20px', borderCollapse: 'collapse' },
  detailLabel: {
    ...detailCell,
    paddingRight: '16px',
    whiteSpace: 'nowrap',
    color: brandColors.textSecondary,
    fontWeight: '400',
    textAlign: 'left',
  },
  detailValue: { ...detailCell, fontWeight: '600', textAlign: 'right' },
  link: { color: brandColors.primary },
  button: {
    display: 'block',
    padding: '15px',
    borderRadius: '14px',
    background: brandColors.primary,
    color: brandColors.surface,
    fontWeight: '600',
    textAlign: 'center',
    textDecoration: 'none',
  },
  footer: { margin: '16px 28px', color: brandColors.textSecondary, fontSize: '13px', textAlign: 'center' },
};
