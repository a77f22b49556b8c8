const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in a run from zero to nine. */
function valueOf(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/** Rewrites the digits of any keyboard, such as ٤ or ４, as 0 to 9. */
export const plainDigits = (text: string): string =>
  [...text].map((letter) => (DIGIT.test(letter) ? valueOf(letter) : letter)).join('');
