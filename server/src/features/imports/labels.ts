import { searchKey } from '@flight-school/domain/fields';

const keyOf = (label: string): string =>
  searchKey(label.normalize('NFKC')).replace(/\s+/g, ' ').replace(/\.$/, '');

/**
 * Gives each label its first spelling, so that "METEO" and "Meteo." do not
 * become two more subjects beside "Meteo".
 */
export function firstSpellings(
  known: string[] = [],
): (label: string) => string {
  const spellings = new Map(known.map(label => [keyOf(label), label]));
  return label => {
    const spelling = spellings.get(keyOf(label)) ?? label;
    spellings.set(keyOf(label), spelling);
    return spelling;
  };
}
