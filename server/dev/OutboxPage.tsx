import type { VNode } from 'preact';

import { brandColors } from '../src/brand.js';
import type { OutboxItem } from './outbox.js';

export function OutboxPage({ items }: { items: OutboxItem[] }): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Deskari outbox</title>
      </head>
      <body style={styles.body}>
        <h1>Outbox</h1>
        <p>SMS and e-mail from this server, newest first. Reload to see new ones.</p>
        {items.map((item) => (
          <article style={styles.item}>
            <strong>
              {item.channel === 'sms' ? 'SMS' : 'E-mail'} to {item.to}
            </strong>
            <p style={styles.text}>{item.text}</p>
            {item.html && (
              <details>
                <summary>HTML part</summary>
                <iframe title={item.subject} srcdoc={item.html} sandbox="" style={styles.frame} />
              </details>
            )}
          </article>
        ))}
      </body>
    </html>
  );
}

const styles = {
  body: {
    maxWidth: '640px',
    margin: '0 auto',
    padding: '20px',
    background: brandColors.background,
    color: brandColors.text,
    font: '15px/22px system-ui, sans-serif',
  },
  item: { margin: '12px 0', padding: '16px 20px', borderRadius: '18px', background: brandColors.surface },
  text: { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' },
  frame: { width: '100%', height: '640px', border: '0' },
};
