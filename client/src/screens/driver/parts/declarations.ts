import { documentKind, type Profile, type SignerRole } from '@waste/core';
import type { TFunction } from 'i18next';

/** What a party declares by signing for these stops, which may travel under two kinds of document. */
export function declarationFor(
  role: SignerRole,
  rules: Profile,
  stops: { hazardous: boolean }[],
  t: TFunction,
): string {
  const declarations = stops.map(({ hazardous }) => t(documentKind(rules, hazardous).declarations[role]));
  return [...new Set(declarations)].join('\n\n');
}
