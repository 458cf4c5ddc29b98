import {getStage, getStageProgress} from './companion';

test.each([
  [1, 10],
  [2, 50],
  [3, 150],
  [4, 400],
  [5, 1000],
])('begins stage %i at %i pages', (stage, threshold) => {
  expect([getStage(threshold - 1), getStage(threshold)]).toEqual([
    stage - 1,
    stage,
  ]);
});

test.each([
  [86, {remainingPageCount: 64, fraction: 0.36}],
  [5000, {remainingPageCount: 0, fraction: 1}],
])('at %i pages the stage progress is %j', (totalPages, expected) => {
  expect(getStageProgress(totalPages)).toEqual(expected);
});
