export const LANGUAGES = ['ar', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** A name from bundled or downloaded data, which the message catalogs do not hold. */
export type LocalizedName = Record<Language, string>;
