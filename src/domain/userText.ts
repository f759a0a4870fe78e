/** Direction marks and zero-width characters, except the joiner inside an emoji. */
const FORMAT_CHARACTERS = /(?!\u200D\p{Extended_Pictographic})\p{Cf}/gu;
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;
const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;

/**
 * Returns typed or pasted `text` in NFC, trimmed, with each run of whitespace replaced by one
 * space, and without direction marks or control characters.
 */
export function cleanSingleLineText(text: string): string {
  return text
    .replace(FORMAT_CHARACTERS, '')
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Cleans each line of `text`, and keeps at most one empty line between paragraphs. */
export function cleanMultilineText(text: string): string {
  return text
    .split(LINE_BREAK)
    .map(cleanSingleLineText)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
