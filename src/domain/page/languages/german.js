import {createWordSet, isCapitalized} from '../words';
import {createDeterminerLanguage} from './determinerLanguage';
import {STOP_WORDS} from './stopWords';

const PREPOSITIONS = createWordSet(`
  an auf aus bei hinter in mit nach neben seit über unter von vor während wegen
  zu zwischen
`);
const DETERMINER_PATTERN =
  /^(?:d(?:er|ie|as|e[nms])|(?:k?ein|[mds]ein|ihr|unser|dies|jen|jed)(?:e[rnms]?)?|[ai]m|[ai]ns|zu[mr]|vom|beim)$/;
const ADJECTIVE_PATTERN = /^\p{Ll}{3,}e[rnms]?$/u;
const PLURAL_PATTERN = /(?:[^h]en|ern|eln|[äöü].*er)$/;

const findDeterminer = token => {
  let word = token.previous;
  while (
    !DETERMINER_PATTERN.test(word.normalized) &&
    ADJECTIVE_PATTERN.test(word.text)
  ) {
    word = word.previous;
  }
  return DETERMINER_PATTERN.test(word.normalized) ? word : null;
};

// "der" is masculine as a subject, and feminine after a preposition or a noun.
const isOblique = ({previous}) =>
  PREPOSITIONS.has(previous.normalized) ||
  (previous.isWord && isCapitalized(previous.text) && previous.previous.isWord);

/** The first form is the one that the blank after `determiner` requires. */
const getForms = (noun, determiner) => {
  const article = determiner.normalized;
  const hasPluralEnding = PLURAL_PATTERN.test(noun.normalized);
  if (/^(?:das|[ai]ns)$/.test(article)) {
    return ['neuter', 'masculineOrNeuter'];
  }
  if (article.endsWith('es')) {
    return ['genitive'];
  }
  if (/(?:m|ein|ihr|unser)$/.test(article)) {
    return ['masculineOrNeuter'];
  }
  if (article.endsWith('e')) {
    return hasPluralEnding ? ['plural'] : ['feminine'];
  }
  if (hasPluralEnding) {
    return [`ambiguous ${article.slice(-1)}`];
  }
  return article.endsWith('n') || (article === 'der' && !isOblique(determiner))
    ? ['masculine', 'masculineOrNeuter']
    : ['feminine'];
};

const parseNoun = token => {
  const determiner = isCapitalized(token.text) ? findDeterminer(token) : null;
  if (!determiner) {
    return null;
  }
  const forms = getForms(token, determiner);
  return {token, blankForm: forms[0], forms};
};

export const german = createDeterminerLanguage({
  parseNoun,
  stopWords: STOP_WORDS.get('de'),
  singleLetterWords: 'o',
  speechVerbs: createWordSet(`
    sagte sagt sprach fragte rief antwortete erwiderte meinte flüsterte schrie
    murmelte seufzte
  `),
  vagueNouns: createWordSet(`
    dinge dingen sache sachen weise augenblick moment weile stelle seite grunde
    grund falle teile gegenteil mitte hälfte
  `),
  personNouns: createWordSet(`
    mann männer frau frauen kind kinder vater mutter bruder schwester tochter
    onkel tante vetter freund freundin nachbar lehrer lehrerin doktor professor
    soldat könig königin junge mädchen herren herrn leute mensch menschen diener
    bauer gattin pfarrer
  `),
  abstractNounPattern: /(?:ung|heit|keit|schaft|ion|nis|tum|tät)(?:en|se)?$/,
  synonymGroups: `
    zimmer stube kammer gemach, straße gasse, gesicht antlitz miene,
    schiff dampfer, junge knabe, gattin ehefrau, angst furcht, wagen kutsche,
    stuhl sessel, strand küste, treppe stiege, geräusch klang
  `,
  recallWords: createWordSet(`
    Fenster Pferd Garten Spiegel Küche Brücke Flasche Kirche Messer Treppe
    Gewitter Soldat Markt Lampe Schuh Schloss Koffer Vogel Mantel Hammer Löffel
    Mühle Nachbar Strand Schiff Stein Münze Fahne Kissen Gitarre Bahnhof Vorhang
    Apfel Keller Laden Brief Straße Bruder Lehrer Feuer Stuhl Schlüssel Regen
    Schulter Kerze Zeitung Teppich Wolke Schule Wiese Insel Teller Tasche Katze
    Kuchen Hafen Blume Mauer Wagen Zimmer
  `),
});
