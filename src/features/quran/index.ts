export { ContentsScreen } from './contents/contents-screen';
export { QuranHeroCard } from './hero-card';
export { KhatmaScreen } from './khatma/khatma-screen';
export { ReaderScreen } from './reader/reader-screen';
