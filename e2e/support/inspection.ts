import { expect, seriousAxeFindings } from './fixtures';

/** As a phone set to 200% text does, but with none of the caps that the app asks of a phone. */
export function doubleTextSize() {
  const sheets = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const inputs = 'input, textarea { font-size: 32px !important }';
  for (const { style } of sheets.filter((rule) => rule.style)) {
    for (const name of ['fontSize', 'lineHeight'])
      if (style[name].endsWith('px')) style[name] = `${2 * parseFloat(style[name])}px`;
  }
  document.styleSheets[0].insertRule(inputs);
}

const overflowingText = () =>
  [...document.querySelectorAll('[dir=auto], h1, p, dd, button')]
    .filter((node) => node.checkVisibility() && node.getBoundingClientRect().right > innerWidth + 1)
    .map((node) => node.textContent);

/** Checks a screen with axe and for overflow, and leaves its picture in test-results/screens. */
export async function inspect(page, look, name) {
  await page.screenshot({ path: `test-results/screens/${look}/${name}.png` });
  expect
    .soft([name, await seriousAxeFindings(page), await page.evaluate(overflowingText)])
    .toEqual([name, [], []]);
}

/** Table cells that hold one ordinary word, and break it across lines. */
export const brokenWords = (cells) =>
  cells
    .filter((cell) => {
      const range = new Range();
      range.selectNodeContents(cell);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      return /^\p{L}{2,16}$/u.test(cell.textContent) && lines.size > 1;
    })
    .map((cell) => cell.textContent);
