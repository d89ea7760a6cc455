import { splitWords, transliterateLetter } from '../../src/domain/quran';
import { normalizeSearchText } from '../../src/domain/text';

// The replacements are written in the symbols of src/domain/quran/search-alphabet.ts.
type Rule = [pattern: RegExp, replacement: string];

/** Differences that the Uthmani marks reveal. They apply to one vowelled word, in order. */
const MARK_RULES: Rule[] = [
  // The signs that stand beside the word.
  [/\u06DE | [\u06D6-\u06DC\u06E9]/g, ''],
  // A rounded zero marks a silent alef, waw or ya.
  [/\u0627\u06DF/g, 'A'],
  [/\u0648\u06DF/g, 'W'],
  [/[\u0649\u064A]\u06DF/g, 'Y'],
  // A dagger alef on a waw (الصلاة), on a ya (التوراة), or alone (السماوات, الرحمن).
  [/\u0648\u0670/g, 'O'],
  [/\u0649\u0670/g, 'M'],
  [/\u0670/g, 'A'],
  // A small waw (داوود), ya (إبراهيم), nun (ننجي) or sin (يبسط).
  [/\u06E5/g, 'W'],
  [/\u06E6|\u06E7/g, 'Y'],
  [/\u06E8/g, 'N'],
  [/\u0635\p{M}?(?:\u06DC|\u06E3)/gu, 'C'],
  // A hamza before an alef is the modern alef with madda (آمنوا).
  [/\u0621\u064E\u0627/g, 'a'],
  // A hamza whose modern carrier differs: it has none, or it ends the word (العلماء, نبأ).
  [/\u0621|\u0654|[\u0623-\u0626](?=\p{M}*[AY]?$)/gu, 'Q'],
  // An alef maqsura after a fatha may be a modern alef (يا ويلتا).
  [/(?<=\u064E)\u0649$/g, 'M'],
];

/** Words with an irregular spelling. They apply to one transliterated ayah. */
const WORD_RULES: Rule[] = [
  [/w\b/g, 'wA'], // جاءوا, سعوا
  [/Hy\b/g, 'HyY'], // يحيي
  [/al(yl|Aty|AQy|Van|Vyn aDlana)\b/g, 'alL$1'], // الليل, اللاتي, اللائي, اللذان, اللذين
  [/\b(w?ra)\b/g, '$1Y'], // رأى
  [/\b(wnQ|trA|ld|(?:al)?aqS|ttr|Tg)a\b/g, '$1M'], // نأى, لدى, أقصى, طغى
  [/\b([wf])sQl/g, '$1AsQl'], // واسأل
  [/mlaYh/g, 'mlQYh'], // ملئه
  [/\bltxVt/g, 'lAtxVt'], // لاتخذت
  [/\blQykh/g, 'AlQykh'], // الأيكة
  [/\baEjmy wErby/g, 'AaEjmy wErby'], // أأعجمي
  [/\bybnwm/g, 'yAAbnOm'], // يا ابن أم
  [/\bwalwA\b/g, 'waNlw'], // وأن لو
  // An open ta for a modern ta marbuta (رحمة, نعمة, امرأة, سنة).
  [/(rHm|nEm|amra|sn|lEn|klm|mESy|cjr|qr|jn|fTr|bqy|abn|gyAb|mrDa|jmAl|byn)t\b/g, '$1P'],
  // Two words that the modern spelling may join (أينما, كلما, حيثما, لكيلا).
  [/\b([wfl]?(?:ayn|kl|Hyv|bEd|fy|an|bys|ky)) (?=(?:ma|la)\b)/g, '$1_'],
];

function applyRules(text: string, rules: Rule[]): string {
  return rules.reduce((result, [pattern, symbols]) => result.replace(pattern, symbols), text);
}

function transliterateWord(word: string): string {
  return applyRules(word, MARK_RULES).replace(/[^A-Za-z]/g, (character) =>
    normalizeSearchText(character).replace(/./g, transliterateLetter),
  );
}

/** Returns one line per ayah, with one word for each word of `splitWords`. */
export function createSearchIndex(ayat: string[]): string {
  return ayat
    .map((ayah) => splitWords(ayah).map(transliterateWord).join(' '))
    .map((line) => `${applyRules(line, WORD_RULES)}\n`)
    .join('');
}
