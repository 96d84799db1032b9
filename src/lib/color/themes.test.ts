import { getHeatColors } from './heatColors';
import { THEMES } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'];
const NON_TEXT_COLORS = [...SURFACES, 'secondaryButton', 'divider', 'outline', 'onPrimary'];
const TEXT_COLORS = Object.keys(THEMES.dark.colors).filter((name) => !NON_TEXT_COLORS.includes(name));

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendChannels(translucentColor, backgroundColor) {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3];
  return parseChannels(backgroundColor).map(
    (channel, index) => channel * (1 - alpha) + channels[index] * alpha,
  );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_TEXT_CONTRAST;
}

describe.each(Object.values(THEMES))('$name theme', (theme) => {
  const { colors, tints } = theme;

  it.each(SURFACES)('gives every text color WCAG AA contrast on %s', (surface) => {
    const failures = TEXT_COLORS.filter((name) =>
      hasLowContrast(colors[name], parseChannels(colors[surface])),
    );

    expect(failures).toEqual([]);
  });

  it.each(['background', 'surface'])(
    'gives every text color WCAG AA contrast on its tint over %s',
    (surface) => {
      const failures = TEXT_COLORS.filter((name) =>
        hasLowContrast(colors[name], blendChannels(tints[name], colors[surface])),
      );

      expect(failures).toEqual([]);
    },
  );

  it('gives the text of every heat level WCAG AA contrast', () => {
    const counts = Array.from({ length: 101 }, (_, count) => count);

    const failures = counts.filter((count) => {
      const { textColor, backgroundColor } = getHeatColors(count, 100, theme);
      return hasLowContrast(colors[textColor], blendChannels(backgroundColor, colors.surface));
    });

    expect(failures).toEqual([]);
  });

  it('gives text WCAG AA contrast on secondaryButton', () => {
    expect(hasLowContrast(colors.text, parseChannels(colors.secondaryButton))).toBe(false);
  });

  it('gives onPrimary WCAG AA contrast on every color', () => {
    const failures = TEXT_COLORS.filter((name) =>
      hasLowContrast(colors.onPrimary, parseChannels(colors[name])),
    );

    expect(failures).toEqual([]);
  });
});
