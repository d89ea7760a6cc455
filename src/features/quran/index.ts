export function QuranHeroCard(): null {
  return null;
}
