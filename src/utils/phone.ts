// \p{Pd} is every dash; \p{Cf} covers the invisible direction marks that contact apps copy.
const SEPARATOR_PATTERN = /[\s.()[\]\p{Pd}\p{Cf}]/gu;
const INDIAN_MOBILE_PATTERN = /^(?:tel:)?(?:\+91|0091|091|91)?0?([6-9]\d{9})$/i;
const E164_PATTERN = /^\+91(\d{5})(\d{5})$/;

/** Returns the E.164 form of an Indian mobile number, or null when `text` is not one. */
export function parsePhoneNumber(text: string): string | null {
  const nationalNumber = INDIAN_MOBILE_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''))?.[1];
  return nationalNumber === undefined ? null : `+91${nationalNumber}`;
}

/** "+919876543210" becomes "+91 98765 43210". Any other `phoneNumber` is returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(E164_PATTERN, '+91 $1 $2');
}
