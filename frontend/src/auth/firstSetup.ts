import { zodResolver } from '@hookform/resolvers/zod';
import { firstSetupInput, organizationInput, regulatorySettings } from '@waste/core';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { showFieldErrors } from '../api';
import { useAttempt, useOneTimeEntry, type OnSignedIn } from './entry';

// The API has a default profile. A person is asked, since the wrong one gives manifests that the law does not accept.
const answers = z.object({
  organization: organizationInput.extend({ regulatoryProfile: regulatorySettings.shape.regulatoryProfile }),
  admin: firstSetupInput.shape.admin,
});

export function useFirstSetup(token: string, onSignedIn: OnSignedIn) {
  const enter = useOneTimeEntry(onSignedIn);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const form = useForm({
    resolver: zodResolver(answers),
    defaultValues: {
      organization: { name: '', taxId: '', manifestPrefix: '', authorityCode: '', timeZone },
      admin: { name: '', email: '', password: '' },
    },
  });
  const { run, ...state } = useAttempt();
  const create = form.handleSubmit((values) =>
    run(
      () => enter((http) => http.call('firstSetup', { token, ...values })),
      (failure) => showFieldErrors(form, failure),
    ),
  );
  return { form, ...state, submit: () => create() };
}
