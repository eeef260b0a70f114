const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .split(/[\s,.()-]+/)
    .filter(Boolean);

/** Finds the places in which each typed word begins a word of the label. Whole words rank first. */
export function indexByLabel<Place extends { label: string }>(
  places: readonly Place[],
): (text: string) => Place[] {
  const entries = places.map((place) => ({ place, words: wordsOf(place.label) }));
  return (text) => {
    const typed = wordsOf(text);
    const wholeWords = (words: string[]): number => typed.filter((part) => words.includes(part)).length;
    return entries
      .filter(
        ({ words }) => typed.length > 0 && typed.every((part) => words.some((word) => word.startsWith(part))),
      )
      .sort(
        (one, other) =>
          wholeWords(other.words) - wholeWords(one.words) || one.words.length - other.words.length,
      )
      .map(({ place }) => place);
  };
}
