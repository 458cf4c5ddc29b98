import fc from 'fast-check';
import {SAMPLE_PAGES} from '../../../../dev/camera/samplePages';
import {createSeededRandom} from '../__fixtures__/createSeededRandom';
import {FOREIGN_PAGES} from '../__fixtures__/foreignPages';
import {BLANK} from '../constants';
import {german} from '../languages/german';
import {splitWords} from '../words';
import {getAnswer} from './choices';
import {generateQuestions} from './generateQuestions';

const ENGLISH_TEXTS = SAMPLE_PAGES.map(({paragraphs}) => paragraphs.join('\n'));
const [PAGE_TEXT] = ENGLISH_TEXTS;

const generateSeededQuestions = (text, askedQuestions) =>
  generateQuestions(text, createSeededRandom(), askedQuestions);

const getDistractors = question =>
  question.choices.filter(choice => choice !== getAnswer(question));

const misreadEverySentence = text => text.replaceAll('.', ' ~.');

describe('cloze', () => {
  const scans = [...ENGLISH_TEXTS, ...Object.values(FOREIGN_PAGES)].flatMap(
    text => {
      const getRandomNumber = createSeededRandom(text.length);
      return Array.from({length: 3}, () => ({
        text,
        questions: generateQuestions(text, getRandomNumber),
      }));
    },
  );
  const questions = scans.flatMap(scan =>
    scan.questions.map(question => ({...question, text: scan.text})),
  );

  test('is the form of both questions for prose in any language', () => {
    for (const scan of scans) {
      expect(scan).toMatchObject({
        questions: [{kind: 'cloze'}, {kind: 'cloze'}],
      });
    }
  });

  test('is a sentence of the page with the answer blanked', () => {
    for (const question of questions) {
      const sentence = question.sentence.replace(BLANK, getAnswer(question));

      expect(question.text).toContain(sentence.replace(/^“|”$/g, ''));
    }
  });

  test('has 8 to 45 words', () => {
    for (const {sentence} of questions) {
      expect(sentence).toMatch(/^\S+( \S+){7,44}$/);
    }
  });

  test('offers four different words of the page with five or more letters', () => {
    for (const {choices, text} of questions) {
      const validChoices = choices.filter(
        choice => choice.length >= 5 && text.includes(choice),
      );

      expect(new Set(validChoices).size).toBe(4);
    }
  });

  test('shows no choice of either question in the first sentence', () => {
    for (const scan of scans) {
      const shownWords = splitWords(scan.questions[0].sentence);
      const choices = scan.questions.flatMap(question => question.choices);

      expect(
        choices.filter(choice => shownWords.includes(choice.toLowerCase())),
      ).toEqual([]);
    }
  });

  test('puts the answer at every index', () => {
    expect(new Set(questions.map(({correctIndex}) => correctIndex))).toEqual(
      new Set([0, 1, 2, 3]),
    );
  });

  test('passes over a sentence with a misread word', () => {
    const [question] = generateSeededQuestions(PAGE_TEXT);
    const answer = getAnswer(question);

    const rescanQuestions = generateSeededQuestions(
      PAGE_TEXT.replace(answer, `${answer}, wlth`),
    );

    expect(
      rescanQuestions.map(({sentence}) => sentence.includes('wlth')),
    ).toEqual([false, false]);
  });
});

describe('word recall', () => {
  test('replaces the cloze when every sentence is misread', () => {
    expect(
      generateSeededQuestions(misreadEverySentence(PAGE_TEXT)),
    ).toMatchObject([
      {kind: 'wordRecall', sentence: null},
      {kind: 'wordRecall', sentence: null},
    ]);
  });

  test('replaces the cloze when much of the page is noise', () => {
    const noise = 'ae wlth tbe rnore ol tlie ~ sorne lhat frorn wben | ';

    const [question] = generateSeededQuestions(
      `${PAGE_TEXT}\n${noise.repeat(4)}`,
    );

    expect(question.kind).toBe('wordRecall');
  });

  test('offers only one word that is on the page in any inflection', () => {
    for (const text of ENGLISH_TEXTS) {
      const [question] = generateSeededQuestions(misreadEverySentence(text));

      expect(
        question.choices.filter(choice =>
          text.includes(` ${choice.replace(/s$/, '')}`),
        ),
      ).toEqual([getAnswer(question)]);
    }
  });

  test('offers distractors in the language of the page', () => {
    const [question] = generateSeededQuestions(
      `${FOREIGN_PAGES.german}\n${'~ | '.repeat(5)}`,
    );

    expect([...german.recallWords]).toEqual(
      expect.arrayContaining(getDistractors(question)),
    );
  });
});

describe('a rescan after a failure', () => {
  const generateRescanQuestions = scanCount =>
    Array.from({length: scanCount}).reduce(
      askedQuestions => [
        ...askedQuestions,
        ...generateSeededQuestions(PAGE_TEXT, askedQuestions),
      ],
      [],
    );

  test('gets new answers while the page has any', () => {
    expect(new Set(generateRescanQuestions(6).map(getAnswer)).size).toBe(12);
  });

  test('gets another sentence although the earlier photo was read differently', () => {
    const [question] = generateSeededQuestions(PAGE_TEXT);
    const askedQuestion = {
      ...question,
      sentence: question.sentence.replace(/^\S+/, 'Tbe'),
      choices: ['violin', 'violin', 'violin', 'violin'],
    };

    const rescanQuestions = generateSeededQuestions(PAGE_TEXT, [askedQuestion]);

    expect(
      rescanQuestions.map(({sentence}) => sentence === question.sentence),
    ).toEqual([false, false]);
  });

  test('still gets two questions when all have been asked', () => {
    expect(generateRescanQuestions(20)).toHaveLength(40);
  });
});

describe('a page without prose', () => {
  const nouns = [...new Set(splitWords(PAGE_TEXT))].filter(
    word => word.length > 4,
  );

  test.each([
    ['a table', nouns.map((noun, index) => `The ${noun} ${index} 4.5 12%`)],
    ['a receipt', nouns.map(noun => `1 x ${noun.toUpperCase()} $3.99`)],
    ['a word list', nouns],
    ['a repeated word', ['reading '.repeat(80)]],
    [
      'a repeated sentence',
      Array(12).fill('The baker put the kettle and the basket on the table.'),
    ],
    ['an empty text', []],
  ])('gets no question from %s', (description, lines) => {
    expect(generateSeededQuestions(lines.join('\n'))).toEqual([]);
  });
});

test('returns two questions or none for any noise within a page', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 40}),
      fc.nat(PAGE_TEXT.length),
      (noise, index) => {
        const text = PAGE_TEXT.slice(0, index) + noise + PAGE_TEXT.slice(-200);

        expect([0, 2]).toContain(generateSeededQuestions(text).length);
      },
    ),
    {seed: 1, numRuns: 50},
  );
});
