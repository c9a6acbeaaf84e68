import { useSearchParams } from 'react-router';

/** Filters that live in the address, so that a view can be bookmarked, shared and gone back to. */
export function useUrlFilters<const Key extends string>(keys: readonly Key[]) {
  const [params, setParams] = useSearchParams();
  const values: Partial<Record<Key, string>> = {};
  for (const key of keys) values[key] = params.get(key) || undefined;

  function set(changes: Partial<Record<Key, string>>): void {
    // The address is ahead of `params` when two changes come before a render.
    const next = new URLSearchParams(location.search);
    for (const [key, value] of Object.entries<string | undefined>(changes)) {
      if (value) next.set(key, value);
      else next.delete(key);
    }
    setParams(next, { replace: true, preventScrollReset: true });
  }

  const only = (key: Key, value: string) => ({ [key]: value }) as Partial<Record<Key, string>>;
  return {
    /** Ready to pass to `useList`. */
    values,
    set,
    /** The `value` and `onChange` of one filter control. */
    bind: (key: Key) => ({ value: values[key] ?? '', onChange: (value: string) => set(only(key, value)) }),
    isFiltered: keys.some((key) => values[key]),
    clear: () => set(Object.assign({}, ...keys.map((key) => only(key, '')))),
  };
}
