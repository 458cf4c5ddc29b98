const createLoop = (durationMs, keyframes) => ({
  animationName: keyframes,
  animationDuration: durationMs,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
});

const createRotation = degrees => ({transform: [{rotate: `${degrees}deg`}]});

const createStretch = (scaleY, translateY = '0%') => ({
  transform: [{translateY}, {scaleY}],
});

const createSway = (durationMs, fromDegrees, toDegrees) =>
  createLoop(durationMs, {
    '0%': createRotation(fromDegrees),
    '50%': createRotation(toDegrees),
    '100%': createRotation(fromDegrees),
  });

const BLINK = createLoop(4200, {
  '0%': createStretch(1),
  '94%': createStretch(1),
  '97%': createStretch(0.1),
  '100%': createStretch(1),
});

const BREATHE = createLoop(3600, {
  '0%': createStretch(1),
  '50%': createStretch(1.035),
  '100%': createStretch(1),
});

const HOP = createLoop(1800, {
  '0%': createStretch(1),
  '7%': createStretch(0.93),
  '19%': createStretch(1.04, '-8%'),
  '31%': createStretch(0.95),
  '41%': createStretch(1.02, '-4%'),
  '51%': createStretch(0.98),
  '58%': createStretch(1),
  '100%': createStretch(1),
});

/** Per mood: the shape of the eyes, and a Reanimated CSS animation per layer. */
export const SITTING_MOODS = {
  still: {eyeShape: 'open'},
  idle: {
    eyeShape: 'open',
    eyes: BLINK,
    head: createSway(6400, 0, 2),
    tail: createSway(2800, 0, -9),
  },
  happy: {
    eyeShape: 'smiling',
    figure: HOP,
    head: createSway(1800, 0, -4),
    tail: createSway(450, 2, -12),
  },
  sleeping: {
    eyeShape: 'closed',
    figure: BREATHE,
    head: createSway(3600, -5, -3),
  },
};

export const LYING_MOODS = {
  still: {eyeShape: 'closed'},
  idle: {eyeShape: 'closed', figure: BREATHE, tail: createSway(2800, 0, 7)},
  happy: {
    eyeShape: 'smiling',
    figure: HOP,
    head: createSway(1800, 8, 14),
    tail: createSway(450, 0, 12),
  },
  sleeping: {eyeShape: 'closed', figure: BREATHE},
};
