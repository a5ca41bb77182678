import type { Email } from '../gateways/mailer.js';
import { renderHtmlDocument } from '../utils/html.js';
import type { EmailContent } from './emailContent.js';
import { EmailDocument } from './EmailDocument.js';

function renderText({ heading, paragraphs, code, quote, details, action, footer }: EmailContent): string {
  const sections = [
    heading,
    ...paragraphs,
    code,
    quote && `“${quote}”`,
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    footer,
  ];
  return sections.filter(Boolean).join('\n\n');
}

export function renderEmail(to: string, content: EmailContent): Email {
  return {
    to,
    subject: content.subject,
    text: renderText(content),
    html: renderHtmlDocument(<EmailDocument {...content} />),
  };
}
