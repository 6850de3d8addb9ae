const TAGS = ['<think>', '</think>', '<thinking>', '</thinking>'];
const TAG = new RegExp(`(${TAGS.join('|')})`);

/** Returns a filter for a reply's chunks that lets through what is outside `<think>` tags, however they are split. */
export function withoutReasoning(): (chunk: string) => string {
  let held = '';
  let thinking = false;
  let started = false;
  return (chunk) => {
    const text = held + chunk;
    const tail = /<[^<]*$/.exec(text)?.[0] ?? '';
    held = TAGS.some((tag) => tag !== tail && tag.startsWith(tail)) ? tail : '';
    let answer = '';
    for (const part of text.slice(0, text.length - held.length).split(TAG)) {
      if (TAGS.includes(part)) thinking = !part.includes('/');
      else if (!thinking) answer += part;
    }
    if (!started) answer = answer.trimStart();
    started ||= answer !== '';
    return answer;
  };
}
