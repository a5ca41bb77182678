// An initial is a whole grapheme, so that a name in an Indic script keeps its vowel sign.
const graphemeSegmenter = new Intl.Segmenter('en-IN');

/** Shortens "Ananya Rao" to "Ananya R.". Returns null when there is no name. */
export function formatAuthorName(fullName: string | null): string | null {
  const [firstName, ...otherNames] = fullName?.match(/\S+/g) ?? [];
  if (!firstName) return null;

  const [initial] = graphemeSegmenter.segment(otherNames.at(-1) ?? '');
  return initial ? `${firstName} ${initial.segment.toUpperCase()}.` : firstName;
}
