import type { FieldRule, Option, Unit } from '@waste/core';
import { toNestErrors } from '@hookform/resolvers';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import type { FieldValues, Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useFormat, type Format } from '../format';

/** One input of a form, described so that the website and the phone can each draw it. Its words are translated. */
export type FormInput = { name: string; label: string; hint?: string } & (
  | { kind: 'text' | 'longText' }
  | { kind: 'quantity'; unit: Unit; unitName?: string }
  | { kind: 'select'; options: Option[] }
  | { kind: 'segments' | 'choice'; options: Option[] }
  | { kind: 'rule'; rule: FieldRule }
  | { kind: 'signature'; declaration: string; covers: string[] }
);

export interface Wording {
  t: TFunction;
  format: Format;
}

export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => ({ t, format }), [t, format]);
}

/** Collects what is wrong with a form, by input name. The first problem of each input stands. */
export interface Checks {
  problems: Record<string, string>;
  fail(name: string, message: string): void;
  parse<T>(name: string, schema: z.ZodType<T>, input: unknown): T | undefined;
  /** The same collection, for the inputs under one prefix. */
  under(prefix: string): Checks;
}

export function createChecks(problems: Record<string, string> = {}, prefix = ''): Checks {
  const fail = (name: string, message: string) => void (problems[prefix + name] ??= message);
  return {
    problems,
    fail,
    parse(name, schema, input) {
      const { data, error } = schema.safeParse(input);
      for (const issue of error?.issues ?? []) fail([name, ...issue.path].filter(Boolean).join('.'), issue.message);
      return data;
    },
    under: (more) => createChecks(problems, `${prefix}${more}.`),
  };
}

/** Lets react-hook-form validate with a function that reads a form's values into a request. */
export function resolverFor<Values extends FieldValues, Request>(
  read: (values: Values, checks: Checks) => Request | undefined,
): Resolver<Values, unknown, Request> {
  return (values, _context, options) => {
    const checks = createChecks();
    const request = read(values, checks);
    const problems = Object.entries(checks.problems).map(([name, message]) => [name, { type: 'rule', message }]);
    if (request && problems.length === 0) return { values: request, errors: {} };
    return { values: {}, errors: toNestErrors(Object.fromEntries(problems), options) };
  };
}

export const optionsFrom = (labels: Record<string, string>, t: TFunction): Option[] =>
  Object.entries(labels).map(([value, label]) => ({ value, label: t(label) }));

export const ruleInput = (rule: FieldRule, name: string, t: TFunction): FormInput => ({
  kind: 'rule',
  name,
  label: t(rule.label),
  rule,
});

export function signatureInputs(label: string, declaration: string, covers: string[], t: TFunction): FormInput[] {
  return [
    { kind: 'text', name: 'signature.signerName', label: t("Signer's name") },
    { kind: 'signature', name: 'signature.svgPath', label, declaration, covers },
  ];
}
