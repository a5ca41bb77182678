// \p{Cf} covers the invisible direction marks that contact apps add to a copied number.
const SEPARATOR_PATTERN = /^\s*tel:|[\s.()\p{Pd}\p{Cf}]/giu;
const MOBILE_NUMBER_PATTERN = /^(?:(?:\+|00?)?91)?0?([6-9]\d{9})$/;

/** Returns an Indian mobile number in E.164 form, or null when `text` is not one. */
export function parsePhoneNumber(text: string): string | null {
  const match = MOBILE_NUMBER_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''));
  return match ? `+91${match[1]}` : null;
}

/** Formats an E.164 number as "+91 98765 43210". */
export function formatPhoneNumber(phone: string): string {
  return `${phone.slice(0, 3)} ${phone.slice(3, 8)} ${phone.slice(8)}`;
}
