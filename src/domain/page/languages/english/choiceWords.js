import {createWordSet} from '../../words';

/** A reader remembers the meaning, and not which of these the author chose. */
export const SYNONYM_GROUPS = `
  woods forest grove thicket trees jungle, shore beach coast bank,
  river stream creek brook channel water current, ocean river water waves,
  fireplace hearth stove grate,
  road street lane path track trail avenue route, village town city cities,
  house home cottage cabin building dwelling, room chamber apartment bedroom,
  hall hallway corridor passage, stairs staircase steps stairway,
  door doorway entrance gate, ground floor earth soil, field meadow pasture,
  hill mountain slope ridge peak, stone rock boulder pebble,
  country nation land state kingdom empire, region district province area,
  ship boat vessel schooner barge ferry, carriage coach wagon cart,
  chair seat stool bench armchair, couch sofa, table desk, carpet rug,
  lamp lantern light candle torch, flame fire blaze, rope cord string thread,
  letter note message envelope paper sheet page document, book volume,
  picture painting portrait photograph photo image, story stories tale,
  coat jacket overcoat cloak, dress gown frock, clothes clothing garment,
  boot shoe slipper, suitcase trunk luggage baggage, parcel package bundle,
  pistol revolver rifle musket weapon gun, knife blade dagger sword,
  bottle flask, money coin cash, dinner supper meal, store shop,
  child children kid, woman women lady ladies, gentleman fellow,
  people folk crowd inhabitant population, friend companion comrade,
  doctor physician surgeon, sailor seaman seamen crew hands,
  soldier troop army forces, teacher schoolmaster master professor,
  servant maid, guest visitor, chief leader commander captain,
  animal beast creature monster, flower blossom bloom, branch branches bough,
  reeds rushes grass, bushes shrub, smoke steam vapor vapour mist,
  sound noise voice, smell scent odor odour, shadow shade darkness gloom,
  storm tempest gale, journey voyage trip expedition, battle fight combat,
  fear terror horror fright alarm dread panic, anger rage fury,
  delight pleasure happiness, sorrow grief sadness misery,
  idea thought notion opinion, feeling emotion sentiment, answer reply,
  surprise astonishment amazement wonder, glance look gaze, smile grin,
  face countenance features expression, hand finger, plan scheme project,
  attempt effort, chance opportunity, power strength force, shape form figure,
  marsh marshes swamp lagoon, grass sward lawn, colony colonies settlement,
  garden orchard yard, castle palace fortress, church chapel cathedral temple,
  school college university, harbor harbour wharf, cellar basement,
  fence hedge railing, curtain blind, blanket sheet quilt, pillow cushion,
  cupboard cabinet closet wardrobe, barrel crate chest, plank board timber,
  chart plan design pattern, engine machine motor device, phone telephone,
  truck automobile vehicle, forehead brow eyebrow, breast chest bosom,
  murder massacre slaughter, illness sickness disease fever, cousin kinsman,
  company business firm, lawyer attorney solicitor, priest curate clergyman,
  student pupil scholar, author writer, enemy enemies adversary opponent,
  whisper murmur rustle, scream shout shriek cries, gleam flash glitter spark,
  speech conversation discussion, problem trouble difficulty, mistake error
`;

export const RECALL_WORDS = createWordSet(`
  window horse garden mirror kitchen bridge bottle church mountain knife ladder
  storm soldier market lantern forest castle notebook orange suitcase jacket
  hammer spoon neighbor doctor beach clock stone shirt pillow guitar hospital
  station curtain apple rabbit corridor letter village brother teacher chair
  cheese shoulder basket candle newspaper carpet cloud school island plate
  pocket harbor flower wagon bedroom river table mother father sister captain
  office street engine ticket blanket pencil camera farmer valley tunnel
  ceiling fence glove helmet lawyer meadow needle palace ribbon saddle temple
  towel umbrella wallet barrel cellar desert feather hotel library machine
  nurse piano prison sailor train uncle wheel boots coins stairs papers trees
  books dishes shoes walls birds children fingers guests roses pictures
`);
