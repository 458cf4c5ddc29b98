import {
  createWordMap,
  createWordSet,
  isCapitalized,
  isCapitalizedMidSentence,
} from '../words';
import {createDeterminerLanguage} from './determinerLanguage';
import {STOP_WORDS} from './stopWords';

const FORMS_BY_DETERMINER = createWordMap({
  masculine: "le un du au ce cet mon ton son d'un qu'un",
  feminine: "la une cette ma ta sa d'une qu'une",
  plural: 'les des aux ces mes tes ses nos vos leurs quelques',
});
// After these, "le", "la" and "les" are pronouns that precede a verb.
const PREVERBAL_WORDS = createWordSet(`
  je tu il elle on nous vous ils elles ne me te se qui qu'il qu'elle qu'on
  qu'ils
`);
const VERB_PATTERN = /(?:aient|[^rhfl]ait|èrent|[^ih]er)$/;
const PRENOMINAL_ADJECTIVE_PATTERN =
  /^(?:(?:petit|grand|joli|mauvais|vrai|seul|haut|meilleur|lourd)e?s?|(?:jeune|pauvre|autre|même|belle|bonne|vieille|grosse|longue|nouvelle|première|dernière|premier|dernier|propre|moindre|bon|long)s?|beaux?|nouveaux?|vieux|gros)$/;
const VOWEL_PATTERN = /^[aàâeéèêhiîoôœu]/;
const ELIDED_ARTICLE = "l'";

const removeElidedArticle = token => ({
  ...token,
  text: token.text.slice(ELIDED_ARTICLE.length),
  normalized: token.normalized.slice(ELIDED_ARTICLE.length),
  offset: token.offset + ELIDED_ARTICLE.length,
  previous: {...token, normalized: ELIDED_ARTICLE},
});

const getDeterminer = ({previous}) =>
  PRENOMINAL_ADJECTIVE_PATTERN.test(previous.normalized)
    ? previous.previous
    : previous;

// A singular noun that starts with a vowel fits after "l'", but not after "le".
const getForms = (token, determiner) => {
  if (determiner.normalized === ELIDED_ARTICLE) {
    return {blankForm: 'elided', forms: ['elided']};
  }
  const form = FORMS_BY_DETERMINER.get(determiner.normalized);
  if (!form) {
    return null;
  }
  return form !== 'plural' && VOWEL_PATTERN.test(token.normalized)
    ? {blankForm: form, forms: ['elided']}
    : {blankForm: form, forms: [form]};
};

const parseNoun = word => {
  const token = word.normalized.startsWith(ELIDED_ARTICLE)
    ? removeElidedArticle(word)
    : word;
  const determiner = getDeterminer(token);
  const forms = getForms(token, determiner);
  if (isCapitalized(token.text)) {
    return !forms && isCapitalizedMidSentence(token)
      ? {token, blankForm: 'name', forms: ['name']}
      : null;
  }
  return forms &&
    !PREVERBAL_WORDS.has(determiner.previous.normalized) &&
    !VERB_PATTERN.test(token.normalized) &&
    !PRENOMINAL_ADJECTIVE_PATTERN.test(token.normalized)
    ? {token, ...forms}
    : null;
};

export const french = createDeterminerLanguage({
  parseNoun,
  stopWords: STOP_WORDS.get('fr'),
  singleLetterWords: 'aàôy',
  speechVerbs: createWordSet(`
    dit disait demanda répondit reprit fit cria s'écria murmura ajouta répliqua
  `),
  vagueNouns: createWordSet(`
    chose choses façon manière sorte espèce moment instant partie point milieu
    reste moins contraire plupart suite cause effet moitié
  `),
  personNouns: createWordSet(`
    homme femme fille garçon enfant père mère frère sœur oncle tante mari épouse
    voisin voisine maître maîtresse médecin docteur soldat capitaine prêtre
    domestique servante monsieur dame reine prince vieillard patron policier
  `),
  abstractNounPattern: /(?:ion|té|[ae]nce|ment|isme|esse|tude)s?$/,
  synonymGroups: `
    chambre pièce salle, chemin route sentier, visage figure face,
    village ville bourg, bateau navire barque, médecin docteur,
    femme épouse dame, maison demeure logis, crainte frayeur terreur,
    forêt bois, plage rivage côte, chaise fauteuil siège, voiture automobile
  `,
  recallWords: createWordSet(`
    fenêtre cheval jardin miroir cuisine bouteille chapeau église montagne
    couteau escalier tempête soldat marché lampe chaussure forêt château cahier
    orange valise oiseau manteau marteau cuillère moulin voisin médecin plage
    horloge bateau pierre chemise drapeau oreiller guitare hôpital rideau pomme
    lapin couloir boutique lettre porte village chemin frère rivière chien
    arbre chaise fromage pluie épaule panier bougie journal tapis nuage école
  `),
});
