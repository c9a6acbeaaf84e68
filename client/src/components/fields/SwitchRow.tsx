import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';
import { useColors } from '../../styles/theme';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import type { Bound } from './FieldFrame';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

// The second name is react-native-web's, for the thumb of a switch that is on.
const WHITE_THUMB = { thumbColor: '#FFFFFF', activeThumbColor: '#FFFFFF' };

export function SwitchRow({ label, hint, icon, value, onChange, disabled }: Props) {
  const colors = useColors();
  return (
    <ListRow
      title={label}
      detail={hint}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.decoration, true: colors.brand }}
          {...WHITE_THUMB}
        />
      }
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>(props: Bound<Props, Values, Output>) {
  const { control, name, ...rest } = props;
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value === true} onChange={field.onChange} {...rest} />;
}
