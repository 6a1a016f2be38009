import escapeHtml from "escape-html";

/** HTML that is safe to embed. Only `markup` creates it. */
export interface Markup {
  readonly html: string;
}

type Interpolation = string | number | false | null | Markup | Interpolation[];

/** A template tag that escapes every interpolated string. `false` and `null` render nothing. */
export function markup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    html: literals.reduce(
      (html, literal, index) => html + serializeValue(values[index - 1]) + literal,
    ),
  };
}

function serializeValue(value: Interpolation): string {
  if (value === false || value === null) return "";
  if (typeof value === "string") return escapeHtml(value);
  if (typeof value === "number") return String(Math.round(value * 100) / 100);
  return Array.isArray(value) ? value.map(serializeValue).join("") : value.html;
}
