import { normalizeSearchText } from "@/utils/text";

import { getDesignationKey, parseDesignationKey } from "./designations";

/** Anything that search can find: a deep-sky object, a named star or a planet. */
export interface Searchable {
  designations: readonly string[];
  commonName?: string;
  alternateNames?: readonly string[];
  /** A featured item precedes the other items that match equally well. */
  isFeatured?: boolean;
}

export interface SearchEntry<Item> {
  item: Item;
  /** Designation keys between delimiters: "|m 31|ngc 224|". */
  designationKeys: string;
  /** Absent for the majority of items, which have no name. */
  names?: NameKeys;
}

/** One entry per item, so indexes that were built from chunks can be concatenated. */
export type SearchIndex<Item> = readonly SearchEntry<Item>[];

interface NameKeys {
  /** The common name without spaces, so that "horse head" finds "Horsehead". */
  compactCommonName: string;
  /** Each word of the common name, preceded by a space. */
  commonNameWords: string;
  /** Each word of every name and designation, preceded by a space. */
  allWords: string;
}

/** The substrings that a query requires of a `SearchEntry`. */
interface QueryKeys {
  designation: string;
  designationPrefix: string;
  compactName: string;
  wordPrefixes: string[];
}

/** Best first. */
enum MatchRank {
  ExactDesignation,
  ExactName,
  DesignationPrefix,
  NamePrefix,
  CommonNameWords,
  AnyWords,
  None,
}

export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULT_COUNT = 50;

function removeSpaces(text: string): string {
  return text.replace(/ /g, "");
}

/**
 * Returns each word with a leading space, which anchors a substring match at the start of a word.
 * A number stays with the word before it, so "sh2 155" cannot match "Sh2-238, NGC 1555".
 */
function splitWords(normalizedText: string): string[] {
  return normalizedText
    .replace(/ (?=\d)/g, "")
    .split(" ")
    .map((word) => ` ${word}`);
}

function createNameKeys(item: Searchable, designationKeys: string[]): NameKeys | undefined {
  if (!item.commonName && !item.alternateNames?.length) return undefined;
  const commonName = normalizeSearchText(item.commonName ?? "");
  const alternateNames = item.alternateNames?.map(normalizeSearchText) ?? [];
  return {
    compactCommonName: removeSpaces(commonName),
    commonNameWords: splitWords(commonName).join(""),
    allWords: [commonName, ...alternateNames, ...designationKeys].flatMap(splitWords).join(""),
  };
}

/** Indexing the whole catalogue takes longer than a frame: pass this to `runInChunks`. */
export function createSearchIndex<Item extends Searchable>(
  items: readonly Item[],
): SearchEntry<Item>[] {
  return items.map((item) => {
    const keys = item.designations.map(getDesignationKey);
    return { item, designationKeys: `|${keys.join("|")}|`, names: createNameKeys(item, keys) };
  });
}

function parseQuery(query: string): QueryKeys | undefined {
  if (query.length > MAX_QUERY_LENGTH) return undefined;
  const designationKey = parseDesignationKey(query);
  if (designationKey === "") return undefined;
  // A number without a prefix matches that number in every catalogue.
  const designationPrefix = (/^\d/.test(designationKey) ? " " : "|") + designationKey;
  const name = normalizeSearchText(query).replace(/^the /, "");
  return {
    designation: `${designationPrefix}|`,
    designationPrefix,
    compactName: removeSpaces(name),
    wordPrefixes: [...new Set(splitWords(name))],
  };
}

function containsWords(words: string, query: QueryKeys): boolean {
  return query.wordPrefixes.every((wordPrefix) => words.includes(wordPrefix));
}

function rankMatch({ designationKeys, names }: SearchEntry<unknown>, query: QueryKeys): MatchRank {
  const hasDesignationPrefix = designationKeys.includes(query.designationPrefix);
  if (hasDesignationPrefix && designationKeys.includes(query.designation)) {
    return MatchRank.ExactDesignation;
  }
  if (names?.compactCommonName === query.compactName) return MatchRank.ExactName;
  if (hasDesignationPrefix) return MatchRank.DesignationPrefix;
  if (!names) return MatchRank.None;
  if (names.compactCommonName.startsWith(query.compactName)) return MatchRank.NamePrefix;
  if (containsWords(names.commonNameWords, query)) return MatchRank.CommonNameWords;
  return containsWords(names.allWords, query) ? MatchRank.AnyWords : MatchRank.None;
}

/**
 * Returns at most `MAX_RESULT_COUNT` items, ordered by match rank, then featured first, then in
 * index order. A blank `query`, or one longer than `MAX_QUERY_LENGTH`, matches nothing.
 */
export function searchObjects<Item extends Searchable>(
  index: SearchIndex<Item>,
  query: string,
): Item[] {
  const queryKeys = parseQuery(query);
  if (!queryKeys) return [];

  // Two buckets per rank replace a sort of the thousands of items that a short query matches.
  const buckets = Array.from({ length: MatchRank.None * 2 }, (): Item[] => []);
  for (const entry of index) {
    const rank = rankMatch(entry, queryKeys);
    if (rank === MatchRank.None) continue;
    const bucket = buckets[rank * 2 + (entry.item.isFeatured ? 0 : 1)];
    if (bucket.length < MAX_RESULT_COUNT) bucket.push(entry.item);
  }
  return buckets.flat().slice(0, MAX_RESULT_COUNT);
}
