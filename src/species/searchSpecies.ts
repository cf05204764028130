import { distance as getEditDistance } from 'fastest-levenshtein';
import { getNameIndex, splitIntoWords, type IndexedName, type IndexedSpecies } from './nameIndex';
import type { Species } from './schema';

const MIN_NEAR_SPELLING_LENGTH = 4;

export interface NameMatch {
  species: Species;
  matchedName: string;
  isNearSpelling: boolean;
}

/** The kinds of exact match, best first. */
const RANK = { wholeName: 0, nameStart: 1, wordStarts: 2, substring: 3 };
const NO_MATCH = Infinity;

interface RankedMatch extends NameMatch {
  rank: number;
}

function rankExactMatch(name: IndexedName, words: string[], compactQuery: string): number {
  if (name.compactText.startsWith(compactQuery)) {
    return name.compactText === compactQuery ? RANK.wholeName : RANK.nameStart;
  }
  if (words.every(word => name.spacedText.includes(` ${word}`))) {
    return RANK.wordStarts;
  }
  return name.compactText.includes(compactQuery) ? RANK.substring : NO_MATCH;
}

/** Returns the edit distance from `query` to the start of `text`, where one letter may be missing or extra. */
function getPrefixDistance(query: string, text: string, maxDistance: number): number {
  const distance = getEditDistance(query, text.slice(0, query.length));
  // A prefix that is one letter longer or shorter is at most one edit closer.
  if (distance > maxDistance + 1) {
    return NO_MATCH;
  }
  return Math.min(distance, ...[-1, 1].map(change => getEditDistance(query, text.slice(0, query.length + change))));
}

/** Returns the edit distance from `compactQuery` to the closest run of letters that starts a word of `name`. */
function rankNearSpelling({ words, compactText }: IndexedName, compactQuery: string): number {
  const maxDistance = compactQuery.length > MIN_NEAR_SPELLING_LENGTH ? 2 : 1;
  let bestDistance = NO_MATCH;
  let offset = 0;
  for (const word of words) {
    // Requiring the first letter, or the two after it, skips most words and still allows "kobra" for "cobra".
    const hasSimilarStart = word[0] === compactQuery[0] || (word[1] === compactQuery[1] && word[2] === compactQuery[2]);
    if (hasSimilarStart && compactText.length - offset >= compactQuery.length - maxDistance) {
      bestDistance = Math.min(bestDistance, getPrefixDistance(compactQuery, compactText.slice(offset), maxDistance));
    }
    offset += word.length;
  }
  return bestDistance <= maxDistance ? bestDistance : NO_MATCH;
}

function findExactMatches(index: IndexedSpecies[], words: string[]): NameMatch[] {
  const compactQuery = words.join('');
  const matches: RankedMatch[] = [];
  for (const { species, names, allCompactText } of index) {
    if (!allCompactText.includes(words[0])) {
      continue;
    }
    const name = names.find(candidate => rankExactMatch(candidate, words, compactQuery) !== NO_MATCH);
    if (name) {
      const isWholeName = names.some(candidate => candidate.compactText === compactQuery);
      // A partial match on the common name outranks a partial match on any other name.
      const namePenalty = name === names[0] ? 0 : RANK.substring;
      const rank = isWholeName ? RANK.wholeName : rankExactMatch(name, words, compactQuery) + namePenalty;
      matches.push({ species, matchedName: name.name, isNearSpelling: false, rank });
    }
  }
  return matches.sort((left, right) => left.rank - right.rank);
}

function findNearSpellings(index: IndexedSpecies[], compactQuery: string): NameMatch[] {
  const matches: RankedMatch[] = [];
  for (const { species, names } of index) {
    const ranks = names.map(name => rankNearSpelling(name, compactQuery));
    const rank = Math.min(...ranks);
    if (rank !== NO_MATCH) {
      matches.push({ species, matchedName: names[ranks.indexOf(rank)].name, isNearSpelling: true, rank });
    }
  }
  const bestRank = Math.min(...matches.map(match => match.rank));
  return matches.filter(match => match.rank === bestRank);
}

/**
 * Matches `query` against common, scientific, local and earlier names, whatever its case, accents, spaces and
 * punctuation. Better matches come first, and equal ones keep the order of `speciesList`. Near spellings are returned
 * only when nothing matches exactly.
 */
export function matchSpeciesNames(speciesList: Species[], query: string): NameMatch[] {
  const words = splitIntoWords(query);
  if (words.length === 0) {
    return speciesList.map(species => ({ species, matchedName: species.commonName, isNearSpelling: false }));
  }
  const index = getNameIndex(speciesList);
  const exactMatches = findExactMatches(index, words);
  const compactQuery = words.join('');
  if (exactMatches.length > 0 || compactQuery.length < MIN_NEAR_SPELLING_LENGTH) {
    return exactMatches;
  }
  return findNearSpellings(index, compactQuery);
}

export function searchSpecies(speciesList: Species[], query: string): Species[] {
  return matchSpeciesNames(speciesList, query).map(match => match.species);
}
