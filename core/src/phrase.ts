export type PhraseValues = Record<string, string | number>;

/** An English sentence with `{{name}}` gaps. The front ends translate the template, then fill it. */
export interface Phrase {
  template: string;
  values: PhraseValues;
}

export function phrase(template: string, values: PhraseValues = {}): Phrase {
  return { template, values };
}

export function inEnglish({ template, values }: Phrase): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name] ?? ''));
}
