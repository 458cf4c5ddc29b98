const createIconUri = (label, hue) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96">
    <linearGradient id="fill" x2="1" y2="1">
      <stop stop-color="hsl(${hue} 75% 58%)"/><stop offset="1" stop-color="hsl(${hue + 30} 70% 42%)"/>
    </linearGradient>
    <rect width="96" height="96" rx="22" fill="url(#fill)"/>
    <text x="48" y="65" font-size="48" font-weight="700" font-family="sans-serif" text-anchor="middle" fill="white">${label[0]}</text>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
};

export const createInstalledApp = (label, category, hue) => ({
  packageName: `example.${label.toLowerCase().replaceAll(' ', '')}`,
  label,
  category,
  iconUri: createIconUri(label, hue),
});

/** Fictional apps. */
export const INSTALLED_APPS = [
  createInstalledApp('Chirp', 'social', 200),
  createInstalledApp('Glimpse', 'social', 320),
  createInstalledApp('Huddle', 'social', 255),
  createInstalledApp('Loopy', 'video', 345),
  createInstalledApp('Streamline', 'video', 5),
  createInstalledApp('Gem Drop', 'game', 280),
  createInstalledApp('Word Garden', 'game', 110),
  createInstalledApp('Headlines', 'news', 25),
  createInstalledApp('Tunebox', 'audio', 150),
  createInstalledApp('Wayfinder', 'maps', 175),
  createInstalledApp('Notebook', 'productivity', 40),
  createInstalledApp('Bazaar', 'other', 15),
];
