import { describe, expect, it } from 'vitest';

import { PALETTES, TONES } from './tokens';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const part = parseInt(hex.slice(at, at + 2), 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  const grounds = ['page', 'card', ...TONES.map((tone) => `${tone}Tint`)];
  const pairs = [
    ['onBar', 'bar'],
    ...TONES.map((tone) => ['onSolid', tone]),
    ...['text', ...TONES].flatMap((ink) => grounds.map((ground) => [ink, ground])),
  ];

  it('keeps all text at 4.5:1 on every ground', () => {
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  });

  it("keeps a field's edge at 3:1", () => {
    expect(contrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
