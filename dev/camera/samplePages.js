export const SAMPLE_BOOK_TITLE = 'The Salt Road';

/** Twelve pages of a story written for the preview and the tests. */
export const SAMPLE_PAGES = [
  {
    id: 'the-letter',
    title: 'The Letter',
    pageNumber: 11,
    paragraphs: [
      'The letter arrived on the last ferry of autumn, folded inside a crate of lemons. Marta found it while she was counting the fruit, and she read it standing in the doorway with the rain blowing against her apron. Her uncle had died in September. He had left her a donkey, a broken compass, and the only map of the old road across the marsh.',
      'She had met him twice in her life. At a wedding he had taught her to whistle through a blade of grass, and at a funeral he had fallen asleep behind the organ. Her mother kept his photograph in the pantry, with its face turned to the wall. Nobody in the family would say what he had done.',
      'That evening she carried the letter upstairs and read it again beside the stove. The lawyer had added a warning in green pencil at the bottom of the sheet. Unless somebody walked the whole road before the first snow, the council would sell the marsh to a company from the capital. There would be pumps and fences by the spring.',
      '“It is forty miles of mud,” her brother said. He was mending a basket at the table and did not lift his eyes from the work. “You have never walked farther than the chapel.”',
      'Marta agreed that this was true. Then she took the suitcase down from the wardrobe, emptied out the winter blankets, and began to look for her boots.',
    ],
  },
  {
    id: 'the-cottage',
    title: 'The Cottage',
    pageNumber: 12,
    paragraphs: [
      'The cottage stood at the end of a lane, with its back to the village and its windows toward the water. A neighbor had left the key under a bucket near the porch. Inside, the air smelled of tobacco and wet rope, and every chair was piled with books. Marta had to move a telescope before she could sit down.',
      'Her uncle had labeled everything that he owned. There was a label on the kettle and another on the mirror, each giving a date and a price. In the bedroom she discovered eleven jars of gray sand, arranged along a shelf according to their color. The compass lay in a drawer among the spoons, and its needle pointed firmly at the chimney.',
      'She could not find the map. She searched the attic until her candle burned down, and she shook out each of the curtains in turn. Toward midnight she gave up and lay on the carpet with her coat for a pillow. It was only then, looking straight upward, that she understood why the lawyer had not simply posted it to her.',
      'He had painted the whole marsh on the ceiling. The channels ran in blue from the door to the window, and the road wandered between them like a dropped thread. Here and there he had drawn a small black bell. Marta counted seven of them before she fell asleep, and in the morning she climbed on a barrel and copied every one into her notebook.',
    ],
  },
  {
    id: 'the-donkey',
    title: 'The Donkey',
    pageNumber: 13,
    paragraphs: [
      'The donkey was living at the bakery, where he had been sent to turn the millstone and had politely refused. His name was Bishop. He had a white muzzle, one torn ear, and the expression of a judge who has heard the same excuse all week. The baker was so glad to part with him that she threw in a saddle for nothing.',
      '“He knows the way better than any person living,” she said. “But he will not cross a bridge unless you sing to him, and he is terribly afraid of geese.”',
      'Marta spent the rest of her money in the market. She bought a lantern from the blacksmith and a wheel of hard cheese from a farmer with a cough. A sailor sold her thirty feet of rope and showed her a knot that would hold in the wet. By noon the whole square knew where she was going, and the children had begun to lay bets with buttons.',
      'Only the schoolmaster tried to stop her. He followed her as far as the fountain, waving an umbrella and reciting the names of people who had drowned. When he saw that it was useless, he sighed and pressed a silver whistle into her hand. It had called three generations in from the playground, he told her, and it could be heard for a mile in fog. While she was thanking him, the donkey quietly ate the ribbon from his hat.',
    ],
  },
  {
    id: 'the-first-bell',
    title: 'The First Bell',
    pageNumber: 14,
    paragraphs: [
      'They set out at dawn, when the tide was low and the mud shone like a plate. For the first hour the road was easy to follow, because the old carriers had paved it with oyster shells. Then the reeds closed in on either side, taller than a man on horseback, and the steeple disappeared behind them. A heron watched them pass without turning its head.',
      'Marta had expected silence, but the marsh was as noisy as a kitchen. Water ticked and bubbled under the roots. Frogs dropped from the banks ahead of her, one after another, and somewhere to the north a curlew was asking the same question over and over. She tested each doubtful puddle with a broom handle before she trusted it with her weight.',
      'The first bell hung from an oak post at the meeting of two channels. It was no bigger than a teapot, and a family of wrens had built a nest in its mouth. She lifted the nest out with her gloves and set it carefully in the fork of a willow. Underneath, somebody had scratched an arrow into the metal.',
      'She pulled the chain. The note went out flat across the water, and for a while nothing happened at all. Then, very far off, she heard a second bell reply. There was no wind that morning, and according to the lawyer nobody had lived on the marsh for twenty years. The donkey lifted his head and walked toward the sound.',
    ],
  },
  {
    id: 'the-eel-catcher',
    title: 'The Eel Catcher',
    pageNumber: 15,
    paragraphs: [
      'The person who had answered was a boy of about twelve, wearing a jacket made from a flour sack. He was sitting on the roof of a stranded barge with a hammer across his knees. His name was Felix, and he had been catching eels there since the summer, when he had run away from a cousin who kept a laundry.',
      'He showed her around his home with great ceremony. He slept in the cabin on a mattress stuffed with feathers, and he cooked his meals in a helmet that he had dug out of the bank. A row of bottles along the deck collected the rain. For company he had a lame gull, which he was teaching to carry messages, so far without success.',
      '“The old man used to bring me onions,” he said. “He told me to listen for the bell every morning, because one day a stranger would ring it. I thought you would be taller.”',
      'Over supper Marta opened her notebook and showed him the route. The boy studied it for a long time, chewing his sleeve, and then he put a greasy thumb on the middle of the page. A storm had carried that island away in August. There was another path, he said, but it went through the orchard, and he would want to be paid. They settled on half of the cheese and a lesson in writing his own name.',
    ],
  },
  {
    id: 'the-orchard',
    title: 'The Orchard',
    pageNumber: 16,
    paragraphs: [
      'The sea had broken into the orchard sixty years before, and the trees had died standing in their rows. Salt had turned the trunks as white as candles. Mussels grew on the lower branches, and a ladder still leaned where some picker had left it on the afternoon of the flood. Felix went first, wading up to his waist and feeling for the wall with his toes.',
      'Halfway across they came to the farmhouse. The roof had fallen in, but the staircase remained, climbing out of the water toward nothing. A seal was asleep on the landing. Through a gap in the bricks Marta could see a piano with seaweed hanging from its lid, and a row of cups still waiting on their hooks.',
      'It was here that the donkey stopped. Ahead of him lay three planks and a handrail, which he evidently considered to be a bridge. Marta pulled on the halter while the boy pushed from behind with his shoulder. They offered him a carrot, and then a biscuit, and at last they called him several names. The tide had turned and was creeping up the stones.',
      'Then she remembered the advice of the baker. The only song that came into her head was a lullaby about a spider, and she sang it in a cracked voice with the water pouring into her boots. The animal listened gravely to all four verses. When she had finished he stepped across like a dancer.',
    ],
  },
  {
    id: 'the-fog',
    title: 'The Fog',
    pageNumber: 17,
    paragraphs: [
      'On the third day the fog came in from the coast and took away the horizon. It gathered in beads on their eyebrows and dripped from the buckles of the harness. Marta tied one end of the rope to her wrist and gave the other to the boy. By noon she could no longer see her own ankles, and the lantern only made the whiteness thicker.',
      'She never knew when the knot slipped. She had been telling a long story about a customer who once tried to pay for his groceries with a parrot, and she turned around to see why nobody was laughing. The rope lay slack on the gravel behind her. She shouted until her throat was raw, but the fog swallowed her voice like a blanket.',
      'Her first thought was to run back along the track. Instead she sat down on a boulder and made herself count to a hundred, as her father used to do before he opened a bill. Somewhere in the sixties her fingers found the whistle at the bottom of her pocket. She blew until sparks swam in front of her eyes.',
      'A long time afterward a shadow came crawling out of the rushes on its hands and knees. Felix had lost a shoe and was black with slime up to the collar. He said that he had not been frightened for a moment. All the same, he held on to her sleeve for the rest of the journey, and she pretended not to notice.',
    ],
  },
  {
    id: 'the-surveyor',
    title: 'The Surveyor',
    pageNumber: 18,
    paragraphs: [
      'They smelled the coffee before they saw the tent. It was pitched on a hump of dry ground beside the fifth bell, and in front of it a woman in spectacles was frying sausages over a spirit stove. Striped poles stood all around her in the mud. She introduced herself as the surveyor for the company, and she asked whether they would like some mustard.',
      'Marta had been preparing a speech for the enemy ever since she left the harbor. It was difficult to deliver with her mouth full. The surveyor listened politely, and afterward she unrolled a chart and weighted its corners with pebbles. It showed a perfect grid of fields, with a factory in the center and a railway running to the border.',
      '“I have measured this place four times,” she said, “and I have never had the same answer twice. Last week I lost a whole lagoon. My employers believe that I have taken to brandy.”',
      'Before they left, she bandaged the foot that had lost its shoe and gave the boy one of her own slippers. She also mentioned, while looking hard at the clouds, that an inspector would be waiting at the far end of the road on Friday. He would close his ledger at sunset exactly, and he had been promised a medal if it stayed empty. Her barometer had been falling since breakfast. If she were a traveler, she remarked, she would not stop to sleep.',
    ],
  },
  {
    id: 'the-salt-house',
    title: 'The Salt House',
    pageNumber: 19,
    paragraphs: [
      'They walked all night and reached the salt house as the stars were fading. It was a long stone building without windows, where the carriers had once stored their cargo and waited out the floods. Crystals had grown over the rafters, so that the flame of a single match filled the whole room with sparks. Hundreds of names were carved into the pillars.',
      'Marta found her uncle near the fireplace, between a captain and a priest. Directly underneath, in the same square letters, was the name of her mother. She rubbed the place with her scarf to be certain. Her mother disliked picnics, distrusted ponds, and had always claimed that she grew up above a pharmacy in the mountains.',
      'Behind a loose brick the boy discovered a biscuit tin wrapped in canvas. It held a pair of very small mittens and a bundle of envelopes, all of them returned unopened. Marta read them in order, sitting on the hearth. There had been a younger sister, and a shortcut, and an evening when the bells were not rung because the keeper had gone to a dance.',
      'He had never asked to be forgiven. Each letter merely reported the repairs that he had made that year, so many posts replaced and so many ditches cleared. He had kept the road open for four decades, although no wagon ever came. She put the bundle inside her shirt and went outside to tighten the straps.',
    ],
  },
  {
    id: 'the-crossing',
    title: 'The Crossing',
    pageNumber: 20,
    paragraphs: [
      'The last channel was a quarter of a mile wide, and the markers that should have shown the ford had been sawn off at the waterline. The stumps were still yellow and fresh. On the opposite shore they could make out a windmill, a row of poplars, and a black carriage waiting on the dike. The sky above it had turned the color of slate.',
      'Felix threw a branch into the current and watched it spin away toward the ocean. There was a ridge of firm sand somewhere under that water, he said, no broader than a table. On either side of it the bottom would swallow a horse. He sat down on the bank and began to pick the thorns out of his slipper.',
      'Marta took out the compass, mostly for the comfort of holding something. It had been useless from the start, pointing now at a thicket and now at an empty stretch of mud. But as she turned it over she noticed that the needle was trembling toward the nearest stump. She walked a few paces along the beach, and it swung around to follow.',
      'Then she laughed so loudly that a flock of plovers went up from the shallows. The instrument had never been broken. Her uncle had buried a line of old anchors under the ford, knowing that timber could be stolen and that iron would stay. She gathered up her skirt, took hold of the bridle, and followed the needle into the river.',
    ],
  },
  {
    id: 'the-inspector',
    title: 'The Inspector',
    pageNumber: 21,
    paragraphs: [
      'The inspector had set up a folding desk on top of the dike, with his watch lying open beside the inkwell. He was a narrow man in a beautiful overcoat. He observed the three dripping figures who climbed the slope toward him, and he moved his papers a little to one side. There were nine minutes of daylight left.',
      'He began by asking for proof that they had come the whole distance. Marta showed him her notebook, in which she had made a rubbing of every bell with a lump of charcoal. He next objected that a road must be used for trade, according to the statute, and that he could see no merchandise. His driver, who was holding the horses, looked unhappily at the ground.',
      'Nobody spoke for a moment. Then Felix reached into his trousers and drew out a gray lump about the size of a turnip, which he had broken from the rafters as a souvenir. He set it down on the blotter. The driver stepped forward, touched it with his tongue, and announced in a loud voice that he would give a penny for it.',
      'The inspector looked at the coin for a long time. He was not a generous man, but he loved a regulation as other people love music, and he knew when one had been satisfied. He dipped his pen and wrote a single line in the ledger. As he was drying the page, the first snowflake settled on his cuff.',
    ],
  },
  {
    id: 'the-keeper',
    title: 'The Keeper',
    pageNumber: 22,
    paragraphs: [
      'Marta had meant to go home after the thaw. But the posts at the ford needed replacing, and then a gale brought down the gutter, and by the time the swallows returned she had planted beans behind the cottage. Her brother sent on her clothes in a trunk, with a note to say that he had always expected it. The council voted her a salary and forgot to pay it.',
      'Felix attended the school on wet days and corrected the teacher on the subject of eels. The surveyor resigned from the company and rented a room above the bakery, where she was writing a book about tides. Travelers began to appear on the road again, first a botanist, then a pair of painters, and finally a peddler with a cart full of clocks.',
      'In June she wrapped the old letters in brown paper and posted them to her mother without any message. No answer came for eleven weeks. She told herself that she had not expected one, and she gave the fence a second coat of paint.',
      'One evening at the end of harvest she was standing on a ladder, adding a new island to the ceiling, when the donkey began to shout in the garden. A small upright woman was waiting at the gate with a suitcase. She was wearing a pair of ancient boots, carefully greased, and she was looking past the house toward the water. “You have hung the first bell too low,” she said. “Fetch a hammer, and I will show you.”',
    ],
  },
];
