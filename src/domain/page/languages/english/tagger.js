import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

let tagger;

/** Builds the tagger on the first call, which is slow. */
export const loadTagger = () => {
  if (!tagger) {
    const nlp = winkNLP(model, ['pos']);
    tagger = {nlp, emptyDocument: nlp.readDoc('')};
  }
  return tagger;
};

export const isInVocabulary = word => !loadTagger().emptyDocument.isOOV(word);

/** Maps the offset of each token in `text` to its Universal Dependencies tag. */
export const tagText = text => {
  const {nlp} = loadTagger();
  const tokens = nlp.readDoc(text).tokens();
  const tags = tokens.out(nlp.its.pos);
  const tagsByOffset = new Map();
  let endOffset = 0;
  tokens.out().forEach((value, index) => {
    const offset = text.indexOf(value, endOffset);
    tagsByOffset.set(offset, tags[index]);
    endOffset = Math.max(endOffset, offset + value.length);
  });
  return tagsByOffset;
};
