import {
  add,
  compareQuantities,
  MAX_QUANTITY,
  quantityForEditing,
  readQuantity,
  UNIT_LABELS,
  type Unit,
} from '@waste/core';
import { useFormat } from '@waste/frontend';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { Button, IconButton } from '../Button';
import { Row } from '../layout';
import { Text } from '../Text';
import { useBinding, type Bound } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextField';

interface Props extends TextBoxProps {
  unit?: Unit;
  /** For gloves: large centred figures between minus and plus. */
  large?: boolean;
  /** What minus and plus change it by. */
  step?: string;
}

/** Holds the text as typed. A figure that reads two ways, such as `1,250`, is queried with a button for each. */
export function QuantityInput({ unit, large, step = '1', error, ...box }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const reading = readQuantity(box.value);
  const queried = reading.kind === 'ambiguous';

  function nudgeButton(icon: 'minus' | 'plus', label: string, by: string) {
    const now = reading.kind === 'value' ? reading.value : box.value.trim() === '' ? '0' : null;
    const next = now && add(now, by);
    const allowed = next && compareQuantities(next, '0') > 0 && compareQuantities(next, String(MAX_QUANTITY)) <= 0;
    const nudge = () => next && box.onChange(quantityForEditing(next));
    return <IconButton icon={icon} label={label} disabled={!allowed} onPress={nudge} style={styles.nudge} />;
  }

  return (
    <View style={styles.field}>
      <TextBox
        inputMode="decimal"
        error={queried ? reading.message : error}
        style={large && styles.large}
        maxFontSizeMultiplier={1.4}
        leading={large && nudgeButton('minus', t('Less'), `-${step}`)}
        trailing={
          <>
            {unit && <Text style={styles.unit}>{UNIT_LABELS[unit]}</Text>}
            {large && nudgeButton('plus', t('More'), step)}
          </>
        }
        {...box}
      />
      {queried && (
        <Row>
          {reading.choices.map(({ value, text }) => {
            // No thousands mark here, or the two buttons would be as unclear as the figure.
            const figure = Number(value).toLocaleString(format.locale, { useGrouping: false });
            const label = unit ? `${figure} ${UNIT_LABELS[unit]}` : figure;
            return (
              <Button
                key={value}
                small
                kind="secondary"
                label={label}
                onPress={() => box.onChange(text)}
                style={styles.choice}
              />
            );
          })}
        </Row>
      )}
    </View>
  );
}

export function QuantityField<Values extends FieldValues, Output>(props: Bound<Props, Values, Output>) {
  const { control, name, ...rest } = props;
  const { input, focus } = useBinding({ control, name });
  return <QuantityInput {...input} {...focus} {...rest} />;
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 8 },
  large: { fontSize: 32, fontWeight: '800', textAlign: 'center', paddingVertical: 18 },
  unit: { fontSize: 16, fontWeight: '700', color: colors.secondText },
  nudge: { width: 52, height: 52, marginHorizontal: -4, backgroundColor: colors.field },
  choice: { flex: 1 },
}));
