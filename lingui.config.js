const { formatter } = require('@lingui/format-po');

// Each catalog holds the messages of the directories with these names, in any layer.
const CATALOG_DIRECTORIES = {
  alerts: ['alerts', 'timetable', 'home'],
  events: ['events'],
  qibla: ['qibla', 'moon'],
  quran: ['quran'],
  football: ['football'],
  premium: ['premium', 'ar-qibla'],
  wallpaper: ['wallpaper'],
  backup: ['backup'],
};
const EXCLUDED_FILES = ['**/*.test.*', '**/*.d.ts'];

const getPattern = (name) => `<rootDir>/src/*/${name}/**/*.{ts,tsx}`;

module.exports = {
  locales: ['ar', 'en'],
  sourceLocale: 'en',
  format: formatter({ origins: false }),
  catalogs: [
    {
      path: '<rootDir>/src/i18n/catalogs/{locale}',
      include: ['<rootDir>/src'],
      exclude: [...EXCLUDED_FILES, ...Object.values(CATALOG_DIRECTORIES).flat().map(getPattern)],
    },
    ...Object.entries(CATALOG_DIRECTORIES).map(([name, directories]) => ({
      path: `<rootDir>/src/i18n/catalogs/${name}/{locale}`,
      include: directories.map(getPattern),
      exclude: EXCLUDED_FILES,
    })),
  ],
};
