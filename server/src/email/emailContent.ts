export interface EmailDetail {
  label: string;
  value: string;
  url?: string;
}

/** What an e-mail says. Its text part and its HTML part are both rendered from this. */
export interface EmailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  /** A user's own words. */
  quote?: string;
  details?: EmailDetail[];
  action?: { label: string; url: string };
  footer: string;
}
