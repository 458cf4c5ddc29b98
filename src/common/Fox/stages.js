import {foxColors} from 'theme/palette';

export const VIEW_BOX_SIZE = 200;

// Every part is drawn at full size. A placement positions it in the view box.
const createPlacement = (x, y, scale, rotation = 0) => ({
  x,
  y,
  scale,
  rotation,
});

const createUniformPlacements = (x, y, scale) => ({
  head: createPlacement(x, y, scale),
  body: createPlacement(x, y, scale),
});

export const STAGES = [
  {
    head: createPlacement(22, 98, 0.55, -8),
    body: createPlacement(0, 0, 1),
    books: [{x: 38, y: 174, width: 124, color: foxColors.green}],
    sleepMarks: createPlacement(-10, 66, 0.75),
    isLying: true,
  },
  {
    head: createPlacement(28, 62.64, 0.72),
    body: createPlacement(38, 71.44, 0.62),
  },
  {...createUniformPlacements(18, 33.84, 0.82), hasOpenBook: true},
  {
    ...createUniformPlacements(8, 15.04, 0.92),
    hasOpenBook: true,
    hasScarf: true,
  },
  {
    ...createUniformPlacements(7, 0.16, 0.93),
    books: [{x: 38, y: 174, width: 124, color: foxColors.blue}],
    hasOpenBook: true,
    hasScarf: true,
    hasGlasses: true,
  },
  {
    ...createUniformPlacements(12, -2.44, 0.88),
    books: [
      {x: 30, y: 176, width: 140, color: foxColors.blue},
      {x: 38, y: 162, width: 124, color: foxColors.gold},
    ],
    hasOpenBook: true,
    hasScarf: true,
    hasGlasses: true,
    hasCrown: true,
    hasFourTails: true,
  },
];
