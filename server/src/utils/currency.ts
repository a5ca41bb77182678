const inrFormat = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: 'INR',
  maximumFractionDigits: 0,
});

/** Formats whole rupees with Indian grouping: "₹1,80,540". */
export function formatInr(amountInr: number): string {
  return inrFormat.format(amountInr);
}
