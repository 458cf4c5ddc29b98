import {createWordMap} from '../../words';

const CATEGORIES = createWordMap({
  person: `
    actor adult agent aunt author baby baker banker beggar bishop boss boy
    bride brother butcher butler captain chief child children citizen clerk
    client coach colleague colonel commander companion comrade cook cousin
    customer dancer daughter detective doctor driver dwarf editor emperor
    employee employer enemy engineer farmer father fellow foreigner friend
    gardener general giant girl governor grandfather grandmother guard guest
    guide hero hunter husband infant inhabitant inspector judge keeper king
    knight lady landlady landlord lawyer leader lieutenant lord lover maid
    maiden manager master mayor member merchant messenger minister mistress
    monk mother native neighbor neighbour nephew niece nurse officer official
    owner painter parent partner passenger patient peasant people pilot pirate
    player poet president priest prince princess prisoner professor pupil
    queen reader reporter ruler sailor scholar secretary sergeant servant
    settler sheriff singer sister slave soldier speaker squire stranger
    student surgeon surveyor teacher thief traveler traveller uncle victim
    visitor waiter warrior widow wife witch witness wizard worker writer`,
  group: `
    army audience class club committee community company council couple court
    crew crowd family fleet government group nation party police population
    public race regiment society staff team tribe troop`,
  body: `
    ankle arm beard body bone brain breast brow cheek chest elbow eye eyebrow
    eyelid face finger fist flesh forehead hand head heart heel knee limb lung
    mouth muscle nail neck nerve nostril palm shoulder skull stomach teeth
    thigh throat thumb tongue tooth voice waist wrist`,
  animal: `
    animal bear beast bird camel cattle chicken creature donkey dragon eagle
    elephant frog geese goat goose heron horse hound insect kitten lion monkey
    monster mouse parrot pigeon pony puppy rabbit robin serpent shark sheep
    snake sparrow spider squirrel tiger whale wolves`,
  place: `
    airport alley apartment attic avenue bakery bank basement bathroom beach
    bedroom border bridge building cabin camp capital castle cellar chamber
    chapel church city cliff coast college colony corner corridor cottage
    country courtyard desert district factory farm farmhouse field forest
    fortress garage garden ground hall hallway harbor harbour hill home
    hospital hotel house island jungle kingdom kitchen lake land library
    market marsh meadow mountain museum ocean office orchard palace pantry
    parlor parlour passage path porch prison province region restaurant river
    road room school shore square stable station store stream street studio
    temple theater theatre tower town valley village woods world`,
  abstract: `
    account advantage advice affair agony anger answer anxiety approach
    aspect attack attempt attitude autumn beauty beginning behavior behaviour
    belief benefit birth business care career cause century chance change
    character charge charm choice claim color colour comfort concern conduct
    contempt contrast control courage crisis custom danger death decade
    delay delight demand depth design desire despair detail difficulty
    disgust dream duty effort energy error escape esteem event excuse
    failure faith fancy fashion fault favor favour fear feature feeling figure
    folly force form fortune future glance glimpse glory grace grief growth
    habit haste health heaven height history honor honour hope horror humor
    humour hurry idea impulse inquiry interest interval issue justice
    knowledge labor labour leave length level liberty life limit lives look
    measure memory mercy merit method mind mistake motive mystery name nature
    need notice object offer pain panic pause peace period phase plan pleasure
    policy power practice praise pressure pride principle problem process
    progress promise proof prospect range regret relief remark reply report
    request return right risk rule safety scale scene scheme search season
    secret series service shame shape share shock sign skill sorrow soul sound
    source space speed spirit spring stage start state strength struggle
    study style success summer support surprise sympathy system talent taste
    temper term terror theory thought touch triumph trouble trust truth value
    victory view virtue visit wealth weight welfare width winter wish wonder
    word work worth youth`,
});

const PERSON_SUFFIX_PATTERN = /(?:m[ae]n|[^s]{3}ist|ician|smith|keeper)$/;
const ABSTRACT_SUFFIX_PATTERN =
  /(?:[stnx]ion|ment|ness|ity|[ae]nc[ey]|ism|.ship|hood|.{3}dom|tude|logy|acy)$/;

const getSingularCandidates = word => [
  word,
  word.replace(/s$/, ''),
  word.replace(/es$/, ''),
  word.replace(/ies$/, 'y'),
];

/** Nouns that are not listed and have no telling suffix count as objects. */
export const getNounCategory = word => {
  const candidates = getSingularCandidates(word);
  const listedWord = candidates.find(candidate => CATEGORIES.has(candidate));
  if (listedWord) {
    return CATEGORIES.get(listedWord);
  }
  if (candidates.some(candidate => PERSON_SUFFIX_PATTERN.test(candidate))) {
    return 'person';
  }
  return candidates.some(candidate => ABSTRACT_SUFFIX_PATTERN.test(candidate))
    ? 'abstract'
    : 'object';
};
