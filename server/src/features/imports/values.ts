import { z } from 'zod';

const CLOCK = /^(\d+):([0-5]\d)(?::00)?$/;
const DECIMAL = /^(\d+([.,]\d*)?|[.,]\d+)$/;
// 1.250 is a thousand times more to some people than to others.
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Minutes, from `12:30` or from a number of units of `unitMin` minutes. */
function duration(
  unitMin: number,
  expected: string,
): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const text = typed.replace(/(?<=\d) (?=\d{3})/g, '');
    const [, hours, minutes] = CLOCK.exec(text) ?? [];
    if (hours) {
      return Number(hours) * 60 + Number(minutes);
    }
    if (MAYBE_THOUSANDS.test(text)) {
      context.addIssue(
        `could be a fraction or thousands. Write ${expected}, with no thousands separator`,
      );
    } else if (!DECIMAL.test(text)) {
      context.addIssue(
        `is not a length of time. Write ${expected}, with no unit or thousands separator`,
      );
    }
    return Number(text.replace(',', '.')) * unitMin;
  });
}

export const hoursCell = duration(60, 'hours as 12:30, 12.5 or 12,5').transform(
  Math.round,
);

export const minutesCell = duration(1, 'minutes as 90 or 1:30').refine(
  Number.isInteger,
  'is not a whole number of minutes',
);

/** A name or label, which a narrow column may have wrapped. */
export const lineCell = (schema: z.ZodString): z.ZodType<string, string> =>
  z
    .string()
    .overwrite(text => text.replace(/\s*[\n\t]\s*/g, ' '))
    .pipe(schema);

export const yesNoCell = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'x', 'tak', 'prawda'],
  falsy: ['no', 'n', 'false', '0', '-', 'nie', 'fałsz'],
  error: 'is neither yes nor no',
});
