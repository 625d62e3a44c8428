/** Letters that Unicode decomposition leaves unchanged, with their usual ASCII spelling. */
const ASCII_BY_LETTER: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
};

/**
 * Reduces `text` to a search key: lower case, no accents or apostrophes, and single spaces in
 * place of other punctuation. "Elephant’s Trunk" becomes "elephants trunk".
 */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’‘`ʻʼ]/g, "")
    .replace(/[æðđħıłøœßþ]/g, (letter) => ASCII_BY_LETTER[letter])
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}
