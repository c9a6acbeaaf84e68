import Big from 'big.js';

export const MAX_QUANTITY = 100_000;

export interface QuantityChoice {
  value: string;
  /** A spelling of `value` that reads only one way, to put back in the field. */
  text: string;
}

export type QuantityReading =
  | { kind: 'value'; value: string }
  | { kind: 'ambiguous'; message: string; choices: [QuantityChoice, QuantityChoice] }
  | { kind: 'invalid'; message: string };

const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2})(?:,(\d{3})\.|\.(\d{3}),|\s(\d{3})(?:[.,]|$))(\d*)$/;
const DECIMAL_OR_THOUSANDS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

const invalid = (message: string): QuantityReading => ({ kind: 'invalid', message });

function inRange(digits: string): QuantityReading {
  const amount = new Big(digits);
  if (amount.lte(0)) return invalid('Enter a quantity greater than 0');
  if (amount.gt(MAX_QUANTITY)) return invalid('Enter at most 100,000');
  if (!amount.round(3).eq(amount)) return invalid('Use at most three decimal places');
  return { kind: 'value', value: amount.toFixed() };
}

/**
 * Reads a quantity with a point or a comma as its decimal mark.
 * From a program a point is always the decimal mark; from a person, `1.250` may also mean 1250.
 */
export function readQuantity(input: string, from: 'person' | 'program' = 'person'): QuantityReading {
  const text = input.trim();
  if (text === '') return invalid('Enter a quantity');
  if (text.length > 32) return invalid('Enter a number, such as 120 or 12.5');

  const grouped = GROUPED.exec(text);
  if (grouped) return inRange(`${grouped[1]}${grouped[2] ?? grouped[3] ?? grouped[4]}.${grouped[5]}0`);
  if (!PLAIN.test(text)) return invalid('Enter a number, such as 120 or 12.5');

  const [, whole, mark, rest] = DECIMAL_OR_THOUSANDS.exec(text) ?? [];
  const thousands = `${whole}${rest}`;
  if (mark && (from === 'person' || mark === ',') && Number(thousands) <= MAX_QUANTITY) {
    const decimal = new Big(`${whole}.${rest}`).toFixed();
    const spelled = DECIMAL_OR_THOUSANDS.test(decimal) ? `${decimal}0` : decimal;
    return {
      kind: 'ambiguous',
      message: 'This number can be read in two ways: is the mark a decimal or a thousands mark?',
      choices: [
        { value: decimal, text: spelled.replace('.', mark) },
        { value: thousands, text: thousands },
      ],
    };
  }
  return inRange(text.replace(',', '.'));
}

/** A stored quantity as the starting text of a field, spelled so that it is not queried. */
export function quantityForEditing(value: string): string {
  const reading = readQuantity(value);
  return reading.kind === 'ambiguous' ? reading.choices[0].text : value;
}
