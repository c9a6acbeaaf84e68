/** One altered, missing or foreign record or file. */
export interface Damage {
  orgId: string;
  /** The record's table, or `files` or `numbers`. */
  kind: string;
  id: string;
  problem: string;
}

export type Report = (damage: Damage) => void;

/** The keys of `expected` whose values `stored` does not have. */
export const differences = (stored: object, expected: object): string[] =>
  Object.entries(expected)
    .filter(([key, value]) => JSON.stringify(Reflect.get(stored, key)) !== JSON.stringify(value))
    .map(([key]) => key);

/** Damage can be anything, such as text where JSON belongs. That is one more finding, never the end of the check. */
export function problemsIn(check: () => (string | false)[]): string[] {
  try {
    return check().filter((problem) => problem !== false);
  } catch (error) {
    return [`cannot be read (${error instanceof Error ? error.message : String(error)})`];
  }
}
