/** What an e-mail says. Its text part and its HTML part are both rendered from this. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  /** A user's own words. */
  quote?: string;
  details?: { label: string; value: string }[];
  action?: { label: string; url: string };
  footer: string;
}
