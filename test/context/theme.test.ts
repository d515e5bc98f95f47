import {tones} from '../../src/components/tones';
import {chartColors, palettes} from '../../src/context/theme';

/** As WCAG 2 defines it. */
function luminance(color: string) {
  const [red, green, blue] = color
    .match(/\w\w/g)!
    .map(hex => parseInt(hex, 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const textOnGround = [
  ...Object.values(tones).flatMap(({color, ground}) => [
    [color, ground],
    [color, 'page'],
    [color, 'card'],
    ['text', ground],
  ]),
  ['onPrimary', 'primary'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

describe.each(['light', 'dark'] as const)('the %s theme', mode => {
  const palette = palettes[mode];

  test('gives all text a contrast of 4.5', () => {
    const faint = textOnGround.filter(
      ([text, ground]) => contrast(palette[text], palette[ground]) < 4.5,
    );

    expect(faint).toEqual([]);
  });

  test('gives every chart colour a contrast of 3 on a card', () => {
    const faint = chartColors[mode].filter(
      color => contrast(color, palette.card) < 3,
    );

    expect(faint).toEqual([]);
  });
});
