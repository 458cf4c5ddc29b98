import {
  createWordMap,
  createWordSet,
  isCapitalized,
  isCapitalizedMidSentence,
} from '../words';
import {createDeterminerLanguage} from './determinerLanguage';
import {STOP_WORDS} from './stopWords';

const FORMS_BY_DETERMINER = createWordMap({
  masculine: 'el un del al este ese aquel nuestro otro algún ningún',
  feminine: 'la una esta esa aquella nuestra otra alguna ninguna',
  masculinePlural: 'los unos estos esos aquellos nuestros otros algunos',
  femininePlural: 'las unas estas esas aquellas nuestras otras algunas',
});
const POSSESSIVES = createWordSet('mi mis tu tus su sus');
const FORMS_BY_ENDING = new Map([
  ['o', 'masculine'],
  ['a', 'feminine'],
  ['os', 'masculinePlural'],
  ['as', 'femininePlural'],
]);

// "la", "los" and "las" are also pronouns that precede a verb.
const VERB_PATTERN =
  /(?:aban?|aron|ieron|ó|mente|^(?:ten|hab|ve|quer|hac|sab|conoc|segu|pon)ían?)$/;
const PREVERBAL_WORDS = createWordSet('yo tú él ella no me te se nos quien');
const PRENOMINAL_ADJECTIVE_PATTERN =
  /^(?:gran|grandes?|pobres?|(?:mejor|peor|mayor|menor)(?:es)?|buen|primer|(?:buen|mal|viej|nuev|pequeñ|larg|primer|segund|últim|mism|propi|únic|antigu|hermos|verdader|alt|ciert|sol|poc)[oa]s?)$/;

const getForm = ({normalized, previous}) => {
  const determiner = PRENOMINAL_ADJECTIVE_PATTERN.test(previous.normalized)
    ? previous.previous
    : previous;
  return POSSESSIVES.has(determiner.normalized)
    ? FORMS_BY_ENDING.get(normalized.match(/[oa]s?$/)?.[0])
    : FORMS_BY_DETERMINER.get(determiner.normalized);
};

const parseNoun = token => {
  const form = getForm(token);
  if (isCapitalized(token.text)) {
    return !form && isCapitalizedMidSentence(token)
      ? {token, blankForm: 'name', forms: ['name']}
      : null;
  }
  return form &&
    !VERB_PATTERN.test(token.normalized) &&
    !PREVERBAL_WORDS.has(token.previous.previous.normalized) &&
    !PRENOMINAL_ADJECTIVE_PATTERN.test(token.normalized)
    ? {token, blankForm: form, forms: [form]}
    : null;
};

export const spanish = createDeterminerLanguage({
  parseNoun,
  stopWords: STOP_WORDS.get('es'),
  singleLetterWords: 'aáeéoóuy',
  speechVerbs: createWordSet(`
    dijo dice decía preguntó respondió contestó exclamó gritó murmuró añadió
    repuso replicó susurró
  `),
  vagueNouns: createWordSet(`
    cosas manera especie momento instante parte veces cuales punto lugar fondo
    contrario demás menos medio mitad resto efecto
  `),
  personNouns: createWordSet(`
    hombre mujer mujeres señor señora señorito señorita padre madre hermano
    hermana abuelo abuela marido esposa amigo amiga muchacho muchacha chico
    chica niño niña hijo hija médico doctor maestro maestra criado criada
    soldado capitán vecino vecina joven anciano anciana gente reina príncipe
    sacerdote policía
  `),
  abstractNounPattern:
    /(?:ión|iones|dad|dades|tud|eza|[ae]ncias?|mientos?|ismo|anza)$/,
  synonymGroups: `
    cuarto habitación alcoba dormitorio, camino sendero senda carretera,
    rostro cara semblante, pueblo aldea ciudad villa, barco buque navío barca,
    muchacho chico niño joven, muchacha chica niña, médico doctor,
    mujer esposa señora, hombre señor caballero, miedo temor terror,
    ruido sonido rumor, bosque selva monte, playa orilla costa
  `,
  recallWords: createWordSet(`
    ventana caballo jardín espejo cocina puente botella sombrero iglesia
    montaña cuchillo escalera tormenta soldado mercado lámpara zapato bosque
    castillo cuaderno naranja maleta pájaro abrigo martillo cuchara molino
    vecino médico playa reloj barco piedra camisa tejado moneda bandera
    almohada guitarra hospital estación cortina manzana conejo pasillo tienda
    carta puerta pueblo camino hermano maestro cabeza fuego perro árbol
    silla llave queso lluvia
  `),
});
