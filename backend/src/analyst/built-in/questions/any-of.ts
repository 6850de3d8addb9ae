/** Matches any of these whole-word alternatives, which `|` or a new line separates. */
export const anyOf = (alternatives: string) =>
  new RegExp(String.raw`\b(?:${alternatives.replace(/\n\s*/g, '|')})\b`, 'gi');
