const FULL_WIDTH_ASCII_PATTERN = /[\uFF01-\uFF5E]+/g;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Converts full-width letters, digits and signs to ASCII, and removes surrounding spaces. */
export function normalizeInput(text) {
  return text
    .replace(FULL_WIDTH_ASCII_PATTERN, (characters) => characters.normalize('NFKC'))
    .replace(/。/g, '.') // What the full stop key types in kana mode.
    .trim();
}

/** Returns the canonical form of a typed e-mail address. */
export function normalizeEmail(text) {
  return normalizeInput(text).toLowerCase();
}

/**
 * Parses a typed non-negative decimal. Returns null for anything else, including "1,500" and
 * "7 5", which have more than one reading.
 */
export function parseDecimal(text) {
  const normalizedText = normalizeInput(text);
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
