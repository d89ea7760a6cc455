const SEASON_PATTERN = /^\d{4}-\d{4}$/;
// The league plays from August to May, so the season changes on 1 July.
const SEASON_START_MONTH = 7;

/** Returns whether `text` is two consecutive years, such as `2026-2027`. */
export function isSeason(text: string): boolean {
  return SEASON_PATTERN.test(text) && Number(text.slice(5)) === Number(text.slice(0, 4)) + 1;
}

/** Returns the season of `date`, which starts with `YYYY-MM`. */
export function getSeason(date: string): string {
  const year = Number(date.slice(0, 4));
  const startYear = Number(date.slice(5, 7)) >= SEASON_START_MONTH ? year : year - 1;
  return `${startYear}-${startYear + 1}`;
}
