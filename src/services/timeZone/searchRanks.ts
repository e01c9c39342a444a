import { normalizeOffsetText, parseUtcOffset } from '@/models/UtcOffset';

/** The normalised text by which one zone is found. */
export interface SearchKeys {
  city: string;
  /** The cities, countries and abbreviations between bars: "|new york|united states|est|". */
  names: string;
  /** Each word of `names` and of the keywords after a space: " new york united states est". */
  words: string;
  /** Like `names`, without spaces. */
  compactNames: string;
}

/** A lower rank is a better match. */
export const NO_MATCH = -1;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
};

/** Lowers the case, removes accents and apostrophes, and turns other punctuation into spaces. */
export function normalizeName(text: string): string {
  return text
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter.normalize('NFKD'))
    .replace(/[\u0300-\u036f'‘’.]/g, '')
    .replace(/[\s_/,&()+\u2010-\u2015\u2212-]+/g, ' ')
    .replace(/\bsaint /g, 'st ')
    .trim();
}

/** A match in `keywords` ranks below one in `city` or `otherNames`. */
export function createSearchKeys(
  city: string,
  otherNames: string[],
  keywords: string[],
): SearchKeys {
  const names = normalizeName(`|${[city, ...otherNames].join('|')}|`);
  return {
    city: normalizeName(city),
    names,
    words: (names + normalizeName(keywords.join(' ')))
      .replace(/\|/g, ' ')
      .replace(/ st /g, ' saint st '),
    compactNames: names.replace(/ /g, ''),
  };
}

/** Returns a function that ranks a zone's keys against the normalised `name`. */
export function createNameRanker(name: string): (keys: SearchKeys) => number {
  const wholeName = `|${name}|`;
  const nameStart = `|${name}`;
  const wordStarts = name.split(' ').map((word) => ` ${word}`);
  const compactName = name.replace(/ /g, '');
  const matchers: ((keys: SearchKeys) => boolean)[] = [
    ({ city }) => city === name,
    ({ names }) => names.includes(wholeName),
    ({ city }) => city.startsWith(name),
    ({ names }) => names.includes(nameStart),
    ({ words }) => wordStarts.every((wordStart) => words.includes(wordStart)),
    ({ compactNames }) => compactNames.includes(`|${compactName}`),
  ];
  return (keys) => matchers.findIndex((isMatch) => isMatch(keys));
}

/**
 * Returns a function that ranks an offset against `query`, or null if `query` is not an offset.
 * An incomplete offset also matches: "+5" finds +05:00 first, then +05:30 and +05:45.
 */
export function createOffsetRanker(query: string): ((offsetMin: number) => number) | null {
  const exactOffsetMin = parseUtcOffset(query);
  const [, sign, hours, minuteTens] =
    /^([+-]?) ?(\d\d?)[:.,]?(\d)?$/.exec(normalizeOffsetText(query)) ?? [];
  if (exactOffsetMin === null && hours === undefined) {
    return null;
  }
  return (offsetMin) => {
    if (offsetMin === exactOffsetMin) {
      return 0;
    }
    const magnitudeMin = Math.abs(offsetMin);
    const isCompletion =
      (sign === '-' ? offsetMin < 0 : offsetMin >= 0) &&
      Math.floor(magnitudeMin / 60) === Number(hours) &&
      (minuteTens === undefined || Math.floor((magnitudeMin % 60) / 10) === Number(minuteTens));
    return isCompletion ? 1 : NO_MATCH;
  };
}
