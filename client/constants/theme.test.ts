import { decodeSrgb } from "@dev/syntheticSkin/srgb";

import { COLORS } from "./theme";

const MIN_TEXT_CONTRAST = 4.5;

/** The WCAG relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), "hex")].map(decodeSrgb);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  { scheme: "light", fill: "textPrimary" },
  { scheme: "light", fill: "destructive" },
  { scheme: "dark", fill: "textPrimary" },
  { scheme: "dark", fill: "destructive" },
])("gives toast text enough contrast on $fill in the $scheme scheme", ({ scheme, fill }) => {
  const colors = COLORS[scheme];

  expect(getContrastRatio(colors.background, colors[fill])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
