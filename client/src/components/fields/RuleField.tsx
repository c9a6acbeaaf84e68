import type { FieldRule } from '@waste/core';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../ChoiceChips';
import { Segmented } from '../Segmented';
import { FieldFrame, useBinding, type Bound } from './FieldFrame';
import { Select } from './Select';
import { TextBox } from './TextField';

interface Props {
  rule: FieldRule;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** In place of the rule's own hint. */
  hint?: string;
}

/** One field of a regulation profile. Its value is always text. */
export function RuleInput({ rule, value, onChange, error, hint }: Props) {
  const { t } = useTranslation();
  const frame = { label: t(rule.label), hint: hint ?? (rule.hint && t(rule.hint)), error };
  const options = (rule.options ?? []).map((option) => ({ ...option, label: t(option.label) }));

  switch (rule.input) {
    case 'choice':
      return <Select {...frame} options={options} value={value} onChange={onChange} noneLabel={value && t('None')} />;
    case 'choices': {
      const chosen = value.split(',').filter(Boolean);
      const toggle = (one: string) =>
        onChange((chosen.includes(one) ? chosen.filter((other) => other !== one) : [...chosen, one]).join(','));
      return (
        <FieldFrame {...frame}>
          <ChoiceChips label={frame.label} options={options} value={chosen} onChange={toggle} />
        </FieldFrame>
      );
    }
    case 'flag': {
      // Not a switch, since "not answered" differs from "no".
      const answers = [
        { value: 'yes', label: t('Yes') },
        { value: 'no', label: t('No') },
      ];
      return (
        <FieldFrame {...frame}>
          <Segmented label={frame.label} options={answers} value={value} onChange={onChange} />
        </FieldFrame>
      );
    }
    default:
      return (
        <TextBox
          {...frame}
          value={value}
          onChange={onChange}
          multiline={rule.input === 'longText'}
          inputMode={rule.input === 'number' ? 'numeric' : 'text'}
        />
      );
  }
}

export function RuleField<Values extends FieldValues, Output>(props: Bound<Props, Values, Output>) {
  const { control, name, ...rest } = props;
  return <RuleInput {...useBinding({ control, name }).input} {...rest} />;
}
