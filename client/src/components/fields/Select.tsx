import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, makeStyles, PRESSED, RADIUS, TOUCH, useColors } from '../../styles/theme';
import { Icon } from '../Icon';
import type { Choice } from '../Segmented';
import { Empty, Loading } from '../states';
import { Text } from '../Text';
import { FieldFrame, useBinding, useFieldStyles, type Bound, type FrameProps } from './FieldFrame';

export interface SelectOption extends Choice {
  detail?: string;
}

export interface SelectProps extends FrameProps {
  options: readonly SelectOption[];
  /** Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  /** Adds a first option of this name that clears the choice, such as "All sites". */
  noneLabel?: string;
  disabled?: boolean;
  /** 44 points high, for a filter. */
  small?: boolean;
  /** For a list that the server searches and pages. `chosenLabel` names a choice that is not in `options`. */
  remote?: {
    onSearch: (text: string) => void;
    onEndReached: () => void;
    chosenLabel?: string;
    loading?: boolean;
    /** Said in place of "Nothing found". */
    problem?: string;
  };
}

const SEARCH_FROM = 10;

export function Select({
  options,
  value,
  onChange,
  placeholder,
  noneLabel,
  disabled,
  small,
  remote,
  ...frame
}: SelectProps) {
  const { t } = useTranslation();
  const field = useFieldStyles();
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const items = useMemo(
    () => [...(noneLabel ? [{ value: '', label: noneLabel }] : []), ...options],
    [noneLabel, options],
  );
  const chosenLabel = items.find((item) => item.value === value)?.label ?? (value ? remote?.chosenLabel : undefined);
  const shown = chosenLabel ?? placeholder ?? t('Choose');

  function drawOption(option: SelectOption) {
    const chosen = option.value === value;
    const choose = () => {
      setOpen(false);
      onChange(option.value);
    };
    return (
      <Pressable
        role="radio"
        aria-checked={chosen}
        onPress={choose}
        style={({ pressed }) => [styles.option, pressed && PRESSED]}
      >
        <View style={styles.optionWords}>
          <Text variant="strong" style={!chosen && styles.otherLabel}>
            {option.label}
          </Text>
          {!!option.detail && <Text variant="caption">{option.detail}</Text>}
        </View>
        {chosen && <Icon name="check" size={20} color={colors.action} />}
      </Pressable>
    );
  }

  return (
    <FieldFrame {...frame}>
      <DropDownPicker
        listMode="MODAL"
        dropDownDirection="BOTTOM"
        open={open}
        setOpen={setOpen}
        onOpen={() => {
          Keyboard.dismiss();
          remote?.onSearch('');
        }}
        items={items}
        // The picker keeps its own copy of a chosen label, which goes stale. So it is given the label, not the value.
        value={null}
        setValue={() => undefined}
        placeholder={shown}
        placeholderStyle={[field.value, small && styles.smallText, !chosenLabel && field.placeholder]}
        labelProps={{ numberOfLines: small ? 1 : 2 }}
        disabled={disabled}
        props={{ role: 'button', 'aria-label': `${frame.label}: ${shown}`, activeOpacity: PRESSED.opacity }}
        style={[field.box, styles.box, small && styles.small, !!frame.error && field.wrong, disabled && field.locked]}
        ArrowDownIconComponent={() => <Icon name="chevron-down" />}
        ArrowUpIconComponent={() => <Icon name="chevron-down" />}
        modalTitle={frame.label}
        modalTitleStyle={styles.title}
        modalAnimationType={Platform.OS === 'web' ? 'none' : 'slide'}
        modalProps={{ 'aria-label': frame.label, supportedOrientations: ['portrait', 'landscape'] }}
        // The picker's own safe area covers only iOS.
        modalContentContainerStyle={[
          styles.sheet,
          Platform.OS === 'android' && { paddingTop: top, paddingBottom: bottom },
        ]}
        CloseIconComponent={() => (
          <View accessible role="button" aria-label={t('Close')} style={styles.close}>
            <Icon name="x" size={22} color={colors.text} />
          </View>
        )}
        closeIconContainerStyle={styles.closeFrame}
        searchable={!!remote || options.length >= SEARCH_FROM}
        disableLocalSearch={!!remote}
        onChangeSearchText={remote?.onSearch}
        searchPlaceholder={`${t('Search')} · ${frame.label}`}
        searchPlaceholderTextColor={colors.secondText}
        searchTextInputProps={{ 'aria-label': t('Search'), autoCorrect: false, maxLength: 100 }}
        searchContainerStyle={styles.head}
        searchTextInputStyle={styles.search}
        renderListItem={({ item }) => drawOption(item as SelectOption)}
        ListEmptyComponent={() =>
          remote?.loading ? <Loading /> : <Empty icon="search" title={remote?.problem ?? t('Nothing found')} />
        }
        flatListProps={{
          onEndReached: remote?.onEndReached,
          keyboardShouldPersistTaps: 'handled',
          keyboardDismissMode: 'on-drag',
        }}
      />
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Output>(props: Bound<SelectProps, Values, Output>) {
  const { control, name, ...rest } = props;
  return <Select {...useBinding({ control, name }).input} {...rest} />;
}

const useStyles = makeStyles((colors) => ({
  box: { paddingVertical: 6 },
  small: { minHeight: TOUCH, gap: 0, paddingHorizontal: 12, borderWidth: 1 },
  smallText: { fontSize: 14, fontWeight: '600' },
  sheet: { flex: 1, backgroundColor: colors.page },
  head: { borderBottomColor: colors.border },
  title: { marginLeft: 10, fontSize: 18, fontWeight: '800', color: colors.text },
  search: {
    minWidth: 0,
    marginLeft: 10,
    minHeight: TOUCH,
    paddingHorizontal: 14,
    fontSize: 16,
    color: colors.text,
    borderRadius: RADIUS.small,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  closeFrame: { marginLeft: 4 },
  close: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  optionWords: { flex: 1 },
  otherLabel: { fontWeight: '500' },
}));
