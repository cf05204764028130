import type { Species } from './schema';

export interface IndexedName {
  name: string;
  /** The normalized words, each preceded by a space. */
  spacedText: string;
  /** The normalized words with nothing between them. */
  compactText: string;
  words: string[];
}

export interface IndexedSpecies {
  species: Species;
  /** The common name is first. */
  names: IndexedName[];
  /** Every name's `compactText`, to reject a species with one substring search. */
  allCompactText: string;
}

/** Splits `text` into lower-case words without accents, apostrophes or punctuation. */
export function splitIntoWords(text: string): string[] {
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’‘`´ʼ]/g, '')
      .toLowerCase()
      .match(/[a-z\d\u00c0-\u1fff]+/g) ?? []
  );
}

function indexName(name: string): IndexedName {
  const words = splitIntoWords(name);
  return {
    name,
    spacedText: ` ${words.join(' ')}`,
    compactText: words.join(''),
    words,
  };
}

function indexSpecies(species: Species): IndexedSpecies {
  const names = [species.commonName, species.scientificName, ...species.altNames, ...species.synonyms].map(indexName);
  return { species, names, allCompactText: names.map(name => name.compactText).join(' ') };
}

const indexCache = new WeakMap<Species[], IndexedSpecies[]>();

export function getNameIndex(speciesList: Species[]): IndexedSpecies[] {
  const index = indexCache.get(speciesList) ?? speciesList.map(indexSpecies);
  indexCache.set(speciesList, index);
  return index;
}
