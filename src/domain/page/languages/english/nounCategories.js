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
    country courtyard desert district doorway factory farm farmhouse field
    forest fortress garage garden ground hall hallway harbor harbour hill home
    horizon hospital hotel house island jungle kingdom kitchen lake land
    library market marsh meadow mountain museum ocean office orchard palace
    pantry parlor parlour passage path platform porch prison province region
    restaurant river road room school shop shore square stable station store
    stream street studio temple theater theatre tower town valley village
    woods world`,
  object: `
    airplane altar anchor apple apron armchair armor armour arrow badge
    balloon banana bandage banner barge barrel basin basket battery bead bean
    bell belt bench berry bicycle biscuit blade blanket blood blossom board
    boat bonnet book boot bottle bough boulder bowl box bracelet branch brandy
    bread brick bridle broom brush bucket buckle bullet bundle bush butter
    button cabinet cable cake camera candle cannon canoe canvas card cargo
    carpet carriage carrot cart ceiling chain chair chart cheese chimney
    chocolate cigar cigarette cloak clock cloth clothes cloud coat coffee
    coffin coin collar compass computer costume couch cradle crate cream crown
    cupboard curtain cushion dagger diamond diary dish door drawer dress
    engine envelope feather fence ferry fireplace flag flame flask floor flour
    flower fountain frock fruit garment gate glass glove gown grass gravel
    guitar hammer handkerchief handle harness hearth hedge helmet honey jacket
    jewel kettle knife knives label ladder lamp lantern laptop leaves ledger
    lemon letter machine magazine mask mattress medal mirror money necklace
    needle newspaper note notebook onion orange overcoat package painting
    paper parcel pearl pebble pencil phone photo photograph piano picture
    pillar pillow pipe pistol plane plank plant plate pocket pole portrait
    potato purse radio revolver ribbon rifle ring robe rock roof root rope
    rose saddle sail sandwich sauce sausage scarf screen seed shawl sheet
    shelf shell shelves shield ship shirt shoe shovel skirt sleeve slipper
    smoke sofa spade spear spectacles spoon stair staircase star statue stick
    stocking stone stool stove strap straw string sugar suitcase sweater sword
    table teapot telegram telephone telescope television tent thread throne
    ticket tobacco tool torch towel train tray treasure tree trousers truck
    trunk umbrella uniform vessel violin wagon waistcoat wall wallet wardrobe
    watch water wave weapon wheel whistle window wreath`,
  abstract: `
    account advantage advice affair agony anger answer anxiety approach aspect
    attack attempt attitude autumn beauty beginning behavior behaviour belief
    benefit birth burst business care career cause century chance change
    character charge charm choice claim color colour comfort concern conduct
    contempt contrast control courage crisis culture custom danger darkness
    death decade delay delight demand depth design desire despair detail
    difficulty disgust dispute dream duty effort energy error escape esteem
    event excuse failure faith fancy fashion fault favor favour fear feature
    feeling figure folly force form fortune future genius glance glimpse glory
    grace grief growth habit haste health heaven height history honor honour
    hope horror humor humour hurry idea impulse inquiry interest interval
    issue justice knowledge labor labour laugh leave length level liberty life
    limit lives look meaning measure memory mercy merit method mind mistake
    mood motive murmur mystery name nature need notice object offer origin
    pain panic pause peace period phase plan pleasure policy power practice
    praise pressure pride principle problem process progress promise proof
    prospect range regret relief remark reply report request return rhythm
    right risk rule safety scale scene scheme search season secret series
    service shame shape share shock sign silence skill smile sorrow soul sound
    source space speech speed spirit spring stage start state story strength
    struggle study style success summer support surprise sympathy system
    talent task taste temper term terror theory thought topic touch triumph
    trouble trust truth value victory view virtue visit wealth weight welfare
    whisper width winter wish wonder word work worth youth`,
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

/** Returns a key of CATEGORIES, or 'unknown'. */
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
    : 'unknown';
};
