import fc from "fast-check";

import { markup } from "./markup";

it("escapes an interpolated string", () => {
  expect(markup`<p>${`<a href="x">Tom & Jerry's</a>`}</p>`.html).toBe(
    "<p>&lt;a href=&quot;x&quot;&gt;Tom &amp; Jerry&#39;s&lt;/a&gt;</p>",
  );
});

it("does not escape nested markup twice", () => {
  expect(markup`<ul>${["<", "&"].map((item) => markup`<li>${item}</li>`)}</ul>`.html).toBe(
    "<ul><li>&lt;</li><li>&amp;</li></ul>",
  );
});

it("renders nothing for false and null", () => {
  expect(markup`a${false}b${null}c`.html).toBe("abc");
});

it("rounds a number to two decimals", () => {
  expect(markup`${1 / 3} ${0}`.html).toBe("0.33 0");
});

it("never emits a tag or attribute delimiter from a string", () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(markup`${text}`.html).not.toMatch(/[<>"']/);
    }),
    { seed: 1 },
  );
});
