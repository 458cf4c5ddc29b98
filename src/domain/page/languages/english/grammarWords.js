import {createWordSet} from '../../words';

export const DETERMINERS = createWordSet(`
  a an the this that these those my your his her its our their each every
  another one no any
`);

export const TITLES = createWordSet(`
  mr mrs ms miss dr sir lady lord captain colonel general professor aunt uncle
  king queen prince princess saint st
`);

export const LOCATIVE_PREPOSITIONS = createWordSet(
  'in at near into to from of toward towards through',
);

/** These follow any noun, so they do not hint at the one before them. */
export const UNINFORMATIVE_WORDS = createWordSet(`
  and or but was were is are had has as when while which with at in on i
  he she it we they the a would could so
`);

export const SPEECH_VERBS = createWordSet(`
  said says asked asks replied answered cried exclaimed shouted whispered
  muttered murmured added continued returned remarked observed repeated called
  demanded inquired declared explained agreed sighed snapped interrupted
  suggested protested insisted
`);

export const IRREGULAR_PLURALS = createWordSet(`
  children people teeth geese cattle police
`);

export const NOUNS_IN_ING = createWordSet(`
  building ceiling clearing clothing drawing landing lightning meeting painting
  pudding railing shilling stocking warning wedding
`);

export const MASS_NOUNS = createWordSet(`
  water money bread butter cheese coffee sugar flour honey pepper cream blood
  smoke steam grass paper glass stone steel silver metal timber leather cotton
  cloth canvas powder gravel tobacco brandy whiskey music furniture luggage
  baggage clothing equipment machinery traffic weather thunder lightning
  sunlight sunshine moonlight daylight darkness silence laughter advice
  information knowledge evidence research courage anger pride health wealth
  poverty justice peace power progress happiness patience violence freedom
  energy education breakfast lunch dinner supper fruit wheat straw chalk paint
  plastic oxygen sleep charcoal
`);

/** Nouns that mostly occur in idioms, or that say nothing about the page. */
export const VAGUE_NOUNS = createWordSet(`
  thing something anything nothing everything someone anyone everyone somebody
  anybody nobody everybody other matter course moment instant minute second
  while place point sort kind part side front middle bottom centre center
  manner means order spite behalf account regard respect instance example
  number couple dozen hundred thousand million amount piece whole contrary
  present latter former first third least case fact time way end rest sake
  sense reason purpose result effect extent degree addition midst meantime
  today tomorrow yesterday tonight morning evening afternoon night hour day
  week month year yard inch inches mile quarter direction distance person
  subject question doubt sight little single fourth fifth round right reverse
  worse worst better eldest utmost truth
`);

/** High-frequency nouns, which are guessable without the page. */
export const FREQUENT_NOUNS = createWordSet(`
  brother chair child children church corner country daughter doctor earth
  family father fingers floor friend friends garden ground hands heart house
  husband kitchen letter light money mother mouth people pocket river school
  shoulder shoulders sister stairs story street table trees village voice
  walls water window woman women words world
`);

/** Word pairs in which the second word can be guessed from the first. */
export const IDIOMS = new Set(
  `
  by heart, at heart, lose heart, take heart, on earth, in world, of world,
  on ground, to ground, on floor, to floor, on board, in hands, on hands,
  shook hands, clapped hands, shrugged shoulders, over shoulder,
  cleared throat, held breath, caught breath, under breath, drew breath,
  took breath, lost temper, on knees, to knees, raised eyebrows, raised voice,
  lowered voice, in voice, opened mouth, paid attention,
  broke silence, broke heart, into tears, on heels, at heels,
  in habit, took trouble, in light, to surface, on surface, by chance,
  on occasion, in spirits, in words, in terms, under circumstances,
  on increase, on alert, on verge, on brink, on lookout, in stride, at mercy,
  on guard
  `
    .split(',')
    .map(pair => pair.trim()),
);
