/** A number as a text states it. */
export interface Figure {
  at: number;
  end: number;
  value: number;
  /** The place of its last digit: 0.01 for "163.20", 100,000 for "39.5M". */
  step: number;
  unit: '$' | '%' | '';
}

const NUMBER =
  /(?<![\w.]|\d,)((?<![\d%] ?|^ *)[-−+])?(\$)?([-−])?(\d{1,3}(?:,\d{3})+|\d+)(\.\d+)?(?: ?(%|percent\b|[kmb]\b|thousand\b|million\b|billion\b))?(?!\w|\.\d)/gi;
const SCALES: Record<string, number> = { k: 1e3, t: 1e3, m: 1e6, b: 1e9 };
/** How far "about 160" may lie from the truth. */
const HEDGED_SLACK = 0.02;

export function findFigures(text: string): Figure[] {
  return Array.from(
    text.matchAll(NUMBER),
    ({ 0: all, 1: sign, 2: dollar, 3: innerSign, 4: whole, 5: decimals = '', 6: suffix = '', index }) => {
      const scale = SCALES[suffix.charAt(0).toLowerCase()] ?? 1;
      const negative = innerSign || (sign && sign !== '+');
      return {
        at: index,
        end: index + all.length,
        value: (negative ? -scale : scale) * Number(whole.replaceAll(',', '') + decimals),
        step: scale * 10 ** -Math.max(0, decimals.length - 1),
        unit: /^[%p]/i.test(suffix) ? '%' : dollar ? '$' : '',
      };
    },
  );
}

/** Whether the figure is this value, rounded or cut to the digits that it gives. */
export function states({ value, step }: Figure, truth: number, hedged = false): boolean {
  const error = Math.abs(value - truth);
  const cut = Math.abs(value) <= Math.abs(truth) && error < step * 0.999;
  return cut || error <= step * 0.501 || (hedged && error <= HEDGED_SLACK * Math.abs(truth));
}
