import { useSetupName, type SetupListName } from '@waste/frontend';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, SetupSelect, type Binding, type FrameProps } from '../../components';

function Chosen({ list, id, onRemove }: { list: SetupListName; id: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const name = useSetupName({ list, id });
  return (
    <ListRow
      title={name || '…'}
      trailing={<IconButton icon="x" label={t('Remove {{name}}', { name })} onPress={onRemove} />}
    />
  );
}

/** Several records of a Setup list. */
export function RecordsField({
  control,
  name,
  list,
  ...frame
}: Binding<FieldValues, FieldValues> & FrameProps & { list: SetupListName }) {
  const { field, fieldState } = useController({ control, name });
  const ids: string[] = field.value;
  return (
    <>
      <SetupSelect
        {...frame}
        list={list}
        error={fieldState.error?.message}
        value=""
        onChange={(id) => field.onChange([...new Set([...ids, id])])}
      />
      {ids.length > 0 && (
        <Card rows>
          {ids.map((id) => (
            <Chosen key={id} list={list} id={id} onRemove={() => field.onChange(ids.filter((other) => other !== id))} />
          ))}
        </Card>
      )}
    </>
  );
}
