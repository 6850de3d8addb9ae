import fc from 'fast-check';
import { readLines } from '@/services/read-lines';

test('lines come out whole wherever the bytes are split, and a torn last line never does', async () => {
  const texts = fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(texts, fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 }), async (sent, sizes) => {
      const bytes = Buffer.from(`${sent.map((text) => `${JSON.stringify({ text })}\n`).join('')}{"text":"tor`);
      let [offset, reads] = [0, 0];
      const read = async () => {
        const value = new Uint8Array(bytes.subarray(offset, (offset += sizes[reads++ % sizes.length])));
        return { done: !value.length, value };
      };
      const received = [];
      await readLines({ getReader: () => ({ read }) }, (line) => received.push(JSON.parse(line).text));
      expect(received).toEqual(sent);
    }),
    { seed: 3 },
  );
});
