import { getText, type JcalComponent } from '../jcal';

// The elements that Google Calendar's editor writes. Other text in angle brackets is kept.
const TAG_PATTERN =
  /<\/?(?:a|b|br|div|em|html-blob|i|li|ol|p|span|strong|u|ul|wbr)(?:\s[^<>]*)?\/?>/gi;
const LINK_PATTERN = /<a\s[^<>]*href="([^"<>]*)"[^<>]*>([^<]*)/gi;
const LINE_END_PATTERN = /<br\s*\/?>|<\/(?:div|li|p)>|<[ou]l>/gi;
const LIST_ITEM_PATTERN = /<li(?:\s[^<>]*)?>/gi;

const ENTITY_CHARACTERS: Partial<Record<string, string>> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&nbsp;': ' ',
};

function convertHtmlToText(html: string): string {
  return html
    .replace(LINK_PATTERN, (_, url: string, label: string) =>
      label === url ? url : `${label} (${url})`,
    )
    .replace(LINE_END_PATTERN, '\n')
    .replace(LIST_ITEM_PATTERN, '- ')
    .replace(TAG_PATTERN, '')
    .replace(/&#?\w+;/g, (entity) => ENTITY_CHARACTERS[entity] ?? entity)
    .trim();
}

/** Google Calendar writes a formatted description as HTML, although RFC 5545 defines plain text. */
function readDescription(event: JcalComponent): string {
  const text = getText(event, 'description');
  const isHtml =
    getText(event, 'uid').trim().endsWith('@google.com') && text.search(TAG_PATTERN) >= 0;
  return isHtml ? convertHtmlToText(text) : text;
}

export function readNotes(event: JcalComponent): string {
  return [readDescription(event), getText(event, 'location'), getText(event, 'url')]
    .filter((text) => text.trim() !== '')
    .join('\n\n');
}
