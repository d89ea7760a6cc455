/** The outline of a crest in a 100 × 100 view box, shared with `npm run generate:crests`. */
export const SHIELD_PATH =
  'M50 3C62 10 76 13 91 13V47C91 70 74 87 50 97C26 87 9 70 9 47V13C24 13 38 10 50 3Z';

/** Scales `SHIELD_PATH` about its center, for the field inside the border. */
export const SHIELD_FIELD_TRANSFORM = 'translate(6 6) scale(0.88)';
