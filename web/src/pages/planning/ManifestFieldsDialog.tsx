import { useManifestFieldsForm, type Planner, type PlanStop } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/dialogs';
import { RuleField } from '../../components/RuleField';

interface Props {
  planner: Planner;
  stop: PlanStop;
  onClose: () => void;
}

export function ManifestFieldsDialog({ planner, stop, onClose }: Props) {
  const { t } = useTranslation();
  const { rules, control, isDirty, submit } = useManifestFieldsForm(planner.fieldsOf(stop), (values) => {
    planner.setFieldsOf(stop, values);
    onClose();
  });
  return (
    <FormDialog
      maxWidth="xs"
      title={t('Manifest details of {{site}}', { site: stop.siteName })}
      text={t('Manifest details hold for every stop on that manifest, and are saved with the route.')}
      confirmLabel={t('Done')}
      isDirty={isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      {rules.map((rule) => (
        <RuleField key={rule.key} control={control} name={rule.key} rule={rule} />
      ))}
    </FormDialog>
  );
}
