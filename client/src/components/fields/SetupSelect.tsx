import { useChoices, useFormat, type ChoiceFilters, type ChoiceList } from '@waste/frontend';
import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useBinding, type Bound } from './FieldFrame';
import { Select, type SelectProps } from './Select';

interface Props<List extends ChoiceList> extends Omit<SelectProps, 'options' | 'remote'> {
  list: List;
  filters?: ChoiceFilters<List>;
}

/** Picks one item of a Setup list of any length: the server searches it and pages it. */
export function SetupSelect<List extends ChoiceList>({ list, filters, ...select }: Props<List>) {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const { choices, selected, loadMore, isLoading, failure, refetch } = useChoices(list, {
    search,
    filters,
    selectedId: select.value,
  });
  const options = useMemo(() => choices.map(({ id, label, detail }) => ({ value: id, label, detail })), [choices]);
  return (
    <Select
      {...select}
      options={options}
      remote={{
        onSearch(text) {
          setSearch(text);
          if (failure) void refetch();
        },
        onEndReached: loadMore,
        chosenLabel: selected?.label,
        loading: isLoading,
        problem: failure && format.failure(failure),
      }}
    />
  );
}

export function SetupSelectField<List extends ChoiceList, Values extends FieldValues, Output>(
  props: Bound<Props<List>, Values, Output>,
) {
  const { control, name, ...rest } = props;
  return <SetupSelect {...useBinding({ control, name }).input} {...rest} />;
}
