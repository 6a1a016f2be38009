import type { TextStyle } from "./metrics";
import { measureTextWidth } from "./textWidth";

/** A word with the spaces after it, or a line break. */
const TOKEN_PATTERN = /[^ \n]+ *| +|\n/g;

/**
 * Predicts the lines of `text`, which concatenate to `text` again. Printing runs no script that
 * could measure, so this overestimates: a browser needs at most as many lines.
 */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;

  function endLine(): void {
    lines.push(line);
    line = "";
    lineWidth = 0;
  }

  function appendUnbroken(part: string): void {
    // Trailing spaces hang past the end of a line.
    const visibleWidth = measureTextWidth(part.replace(/ +$/, ""), style);
    if (line !== "" && visibleWidth > 0 && lineWidth + visibleWidth > maxWidth) endLine();
    line += part;
    lineWidth += measureTextWidth(part, style);
  }

  for (const token of text.match(TOKEN_PATTERN) ?? []) {
    if (token === "\n") {
      line += token;
      endLine();
    } else if (measureTextWidth(token, style) <= maxWidth) {
      appendUnbroken(token);
    } else {
      // `overflow-wrap: anywhere` moves a long word to a new line before it breaks the word.
      if (line !== "") endLine();
      for (const character of token) appendUnbroken(character);
    }
  }
  if (line !== "") endLine();
  return lines;
}
