import fc from "fast-check";

import { readDescription, writeDescription } from "@/exchange/html";

it.each([
  ["<b>Two</b> <i>bass</i>\n  at dawn", "Two bass at dawn"],
  ["<p>One</p>\n<p>Two</p>", "One\nTwo"],
  ["One<br><br><br>Two<br>", "One\n\nTwo"],
  [
    "<table><tr><td>Depth</td><td>11</td></tr><tr><td>Type</td><td>Brush</td></tr></table>",
    "Depth 11\nType Brush",
  ],
  ["<style>p {}</style><script>run()</script>Caf&eacute;&nbsp;dock", "Café dock"],
  ["Bob&#39;s dock\n<5 ft", "Bob's dock\n<5 ft"],
  ["<5 ft & falling\n  ask <bob@example.com>", "<5 ft & falling\n  ask <bob@example.com>"],
])("converts %j to plain text", (description, expectedText) => {
  expect(readDescription(description).text).toBe(expectedText);
});

it("writes ordinary notes without markup", () => {
  expect(writeDescription({ text: "Jig & pig\n<5 ft", references: [] })).toBe("Jig & pig\n<5 ft");
});

it("reads back any text and references that it wrote", () => {
  const text = fc.string({
    unit: fc.constantFrom("<b>", "</div>", "&amp;", "&", " ", "\n", "\r", "\t", "a", '"', "🎣"),
  });
  fc.assert(
    fc.property(text, fc.subarray(["files/a.jpg", "files/b.png"]), (text, references) => {
      expect(readDescription(writeDescription({ text, references }))).toEqual({ text, references });
    }),
    { seed: 5, numRuns: 500 },
  );
});
