import {SAMPLE_BOOK_TITLE} from './samplePages';

/** Images with no page of prose, which reach the rejections and the ISBN reader. */
export const EXTRA_SAMPLES = [
  {
    id: 'title-page',
    title: 'Title page (too little text)',
    heading: SAMPLE_BOOK_TITLE,
    captions: ['A story in twelve pages'],
  },
  {
    id: 'index-page',
    title: 'Index (no prose)',
    pageNumber: 23,
    paragraphs: [
      'Anchors, buried under the ford, 20, 22',
      'Bakery and millstone, 13, 16, 22',
      'Barge, stranded, 15; cabin of, 15, 17',
      'Bells, seven, 12, 14, 15, 18, 19, 21, 22',
      'Bishop (donkey), 11, 13, 14, 16, 22',
      'Compass, 11, 12, 20; needle of, 12, 20',
      'Cottage, 12, 22; painted ceiling, 12, 22',
      'Council and company, 11, 18, 21, 22',
      'Felix (eel catcher), 15, 16, 17, 20, 21, 22',
      'Floods and storms, 15, 16, 19, 22',
      'Inspector, 18, 21; ledger of, 18, 21',
      'Lantern, 13, 17; rope and knots, 13, 17',
      'Letters, 11, 19, 22; lawyer, 11, 12, 14',
      'Marsh birds, 14, 15, 20, 22',
      'Notebook, 12, 15, 21; rubbings, 21',
      'Orchard, drowned, 15, 16; farmhouse, 16',
      'Salt house, 19; crystals, 19, 21',
      'Surveyor, 18, 22; chart of, 18',
      'Tides and channels, 12, 14, 16, 20, 22',
      'Whistle, silver, 13, 17; schoolmaster, 13',
    ],
  },
  {
    id: 'back-cover',
    title: 'Back cover (ISBN)',
    heading: 'Fiction',
    captions: ['Paperback edition', 'ISBN 978-0-14-143951-8'],
  },
];
