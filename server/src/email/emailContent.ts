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
  /** Text that a user wrote. */
  quote?: string;
  details?: EmailDetail[];
  action?: { label: string; url: string };
  footer: string;
}
