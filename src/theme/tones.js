/** The colour tokens behind each value of a `tone` prop. */
const tones = {
  neutral: {foreground: 'text', background: 'track'},
  accent: {foreground: 'accentText', background: 'accentSurface'},
  positive: {foreground: 'positive', background: 'positiveSurface'},
  warning: {foreground: 'warning', background: 'warningSurface'},
  danger: {foreground: 'danger', background: 'dangerSurface'},
  info: {foreground: 'info', background: 'infoSurface'},
  gold: {foreground: 'onGold', background: 'gold'},
  hero: {foreground: 'onHero', background: 'heroOverlay'},
  heroPositive: {foreground: 'onHeroBadge', background: 'heroBadge'},
};

export default tones;
