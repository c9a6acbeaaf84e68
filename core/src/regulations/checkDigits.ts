/** Brazil's modulus 11 digit. A letter counts as its ASCII code less 48, as a digit does. */
function modulus11(characters: string, highestWeight: number): number {
  const sum = [...characters]
    .reverse()
    .reduce((total, character, i) => total + (character.charCodeAt(0) - 48) * (2 + (i % (highestWeight - 1))), 0);
  return sum % 11 < 2 ? 0 : 11 - (sum % 11);
}

function endsInCheckDigits(id: string, highestWeight: number): boolean {
  const body = id.slice(0, -2);
  const first = body + modulus11(body, highestWeight);
  // One repeated digit passes the arithmetic, but is never issued.
  return id === first + modulus11(first, highestWeight) && !/^(.)\1+$/.test(id);
}

/** A company's id. Since July 2026 its first twelve characters may be letters. */
export const isCnpj = (id: string): boolean => /^[0-9A-Z]{12}\d{2}$/.test(id) && endsInCheckDigits(id, 9);

/** A person's id. */
export const isCpf = (id: string): boolean => /^\d{11}$/.test(id) && endsInCheckDigits(id, 11);
