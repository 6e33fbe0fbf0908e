const PLAIN_WORDS = /^[a-z0-9]+(?: [a-z0-9]+)*$/;
const PLAIN_ASCII = /^[ -~]*$/;
const APOSTROPHES = /['`´‘’‛ʻʼʹ′＇]/g;
const UNSPLIT_LETTERS = { ø: 'o', đ: 'd', ł: 'l', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Lower-case words with no accents, apostrophes or punctuation; "&" is "and". */
export function foldText(text) {
  const lower = text.toLowerCase().replace(APOSTROPHES, '');
  if (PLAIN_WORDS.test(lower)) return lower;
  const spaced = PLAIN_ASCII.test(lower)
    ? lower.replace(/&/g, ' and ').replace(/[^a-z0-9]+/g, ' ')
    : lower
        .normalize('NFKD')
        .toLowerCase()
        .replace(/\p{M}/gu, '')
        .replace(/[øđłßæœ]/g, letter => UNSPLIT_LETTERS[letter])
        .replace(/&/g, ' and ')
        .replace(/[^\p{L}\p{N}]+/gu, ' ');
  return spaced.trim();
}

export function foldedWords(text) {
  const folded = foldText(text);
  return folded ? folded.split(' ') : [];
}
