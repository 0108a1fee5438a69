import { Parser } from "htmlparser2";

const BLOCK_TAGS = "address|article|blockquote|center|dd|div|dl|dt|h[1-6]|hr|li|ol|p|pre|section|table|tr|ul";
const OTHER_TAGS = "a|b|big|body|br|code|em|font|html|i|iframe|img|meta|small|span|strong|sub|sup|td|th|u";
const BLOCK_TAG = new RegExp(`^(?:${BLOCK_TAGS})$`);
const HIDDEN_TAG = /^(?:script|style|title)$/;
/** Only known tags count, so that plain text such as "<5 ft" or "<bob@example.com>" stays as it is. */
const TAG = new RegExp(`</?(?:${BLOCK_TAGS}|${OTHER_TAGS}|script|style)(?:\\s[^<>]*)?/?>|<!--`, "i");
const ENTITY = /&(?:[a-z]+\d*|#\d+|#x[\da-f]+);/i;
const HTML_ESCAPES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "\n": "<br>",
  "\r": "&#13;",
};

export interface Description {
  text: string;
  /** The `src` of each image and the `href` of each link, as written. */
  references: string[];
}

function convertHtml(html: string): Description {
  const references: string[] = [];
  const parts: string[] = [];
  const modes: ("collapse" | "preserve" | "hide")[] = [];
  let separator = "";

  function appendText(text: string): void {
    const isLineStart = parts[parts.length - 1]?.endsWith("\n") ?? true;
    const isRedundant = parts.length === 0 || (isLineStart && !separator.includes("\n\n"));
    parts.push(isRedundant ? text : separator + text);
    separator = "";
  }

  function appendWords(text: string): void {
    const words = text.replace(/\s+/g, " ");
    if (words.startsWith(" ")) separator ||= " ";
    if (words.trim() === "") return;
    appendText(words.trim());
    if (words.endsWith(" ")) separator = " ";
  }

  new Parser({
    onopentag(name, { src, href, style = "" }) {
      const reference = src ?? href;
      if (reference) references.push(reference);
      const mode = modes[modes.length - 1] ?? "collapse";
      const isPreformatted = name === "pre" || /white-space:\s*pre/.test(style);
      modes.push(mode === "hide" || HIDDEN_TAG.test(name) ? "hide" : isPreformatted ? "preserve" : mode);

      if (name === "br" && mode === "preserve") appendText("\n");
      else if (name === "br") separator = separator.includes("\n") ? "\n\n" : "\n";
      else if (BLOCK_TAG.test(name) && !separator.includes("\n")) separator = "\n";
      else if (name === "td" || name === "th") separator ||= " ";
    },
    onclosetag(name) {
      modes.pop();
      if (BLOCK_TAG.test(name) && !separator.includes("\n")) separator = "\n";
    },
    ontext(text) {
      const mode = modes[modes.length - 1] ?? "collapse";
      if (mode === "preserve") appendText(text);
      else if (mode === "collapse") appendWords(text);
    },
  }).end(html);

  return { text: parts.join(""), references };
}

/** Converts a GPX or KML description, which may be plain text or HTML, to plain text. */
export function readDescription(description: string): Description {
  if (TAG.test(description)) return convertHtml(description);
  const text = description.trim();
  // Text that was escaped twice has entities but no tags, and its line breaks are meant.
  return ENTITY.test(text)
    ? convertHtml(`<pre>${text.replace(/</g, "&lt;")}</pre>`)
    : { text, references: [] };
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"\n\r]/g, (character) => HTML_ESCAPES[character] ?? character);
}

/** The inverse of `readDescription`. Stays plain text where it can, because some apps show HTML tags literally. */
export function writeDescription({ text, references }: Description): string {
  const isPlain =
    references.length === 0 &&
    text === text.trim() &&
    !text.includes("\r") &&
    !TAG.test(text) &&
    !ENTITY.test(text);
  if (isPlain) return text;

  const images = references.map((source) => `<img src="${escapeHtml(source)}" width="400">`);
  return `<div style="white-space: pre-wrap">${escapeHtml(text)}</div>${images.join("")}`;
}
