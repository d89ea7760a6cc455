export * from './quran-schema';
export * from './quran-store';
