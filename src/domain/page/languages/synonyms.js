import {createWordSet} from '../words';

/**
 * Returns a test for near-synonyms. `synonymGroups` lists groups of words,
 * separated by commas. A plural in -s belongs to the groups of its singular.
 */
export const createSynonymTest = synonymGroups => {
  const groupsByWord = new Map();
  for (const group of synonymGroups.split(',').map(createWordSet)) {
    for (const word of [...group].flatMap(entry => [entry, `${entry}s`])) {
      groupsByWord.set(word, [...(groupsByWord.get(word) ?? []), group]);
    }
  }
  const getGroups = word => groupsByWord.get(word.toLowerCase()) ?? [];
  return (word, otherWord) =>
    getGroups(word).some(group => getGroups(otherWord).includes(group));
};
