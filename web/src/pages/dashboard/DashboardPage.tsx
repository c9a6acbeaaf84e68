import { Box, Button, Card, Typography } from '@mui/material';
import type { Dashboard } from '@waste/core';
import { useRead, useSession } from '@waste/frontend';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FiBarChart2 } from 'react-icons/fi';
import { Page } from '../../components/Page';
import { Empty, FailureAlert, Loaded } from '../../components/states';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { colors } from '../../styles/theme';
import { RequestPickupButton } from '../requests/RequestPickupButton';
import { Attention } from './Attention';
import { OpenWork } from './OpenWork';
import { Treated } from './Treated';

const FirstSteps = lazy(async () => ({ default: (await import('../setup/FirstSteps')).FirstSteps }));

/** Spares a working organisation the checklist's code and calls. */
const looksNew = ({ open: { requested: _waiting, ...underWay }, byTreatment }: Dashboard) =>
  byTreatment.length === 0 && Object.values(underWay).every((count) => count === 0);

const PERIODS = ['3', '12', '24'];
const USUAL_PERIOD = '12';

function Period({ value, onChange }: { value: string; onChange: (months: string) => void }) {
  const { t } = useTranslation();
  return (
    <Box
      role="group"
      aria-label={t('Period')}
      sx={{ display: 'flex', p: 0.5, borderRadius: '13px', bgcolor: colors.border }}
    >
      {PERIODS.map((months) => (
        <Button
          key={months}
          size="small"
          color="secondary"
          aria-pressed={months === value}
          onClick={() => onChange(months)}
          sx={{ '&[aria-pressed=true]': { bgcolor: 'background.paper', color: 'text.primary' } }}
        >
          {t('{{months}} months', { months })}
        </Button>
      ))}
    </Box>
  );
}

export function DashboardPage() {
  const { t } = useTranslation();
  const isAdmin = useSession().me.role === 'admin';
  const { values, set } = useUrlFilters(['months']);
  const months = PERIODS.find((period) => period === values.months) ?? USUAL_PERIOD;
  const query = useRead('getDashboard', { months });
  // The figures stay on screen while another period loads.
  const [data, setData] = useState(query.data);
  if (query.data && query.data !== data) setData(query.data);

  return (
    <Page
      title={t('Dashboard')}
      intro={t('Where the waste is now, and what became of it.')}
      actions={<RequestPickupButton />}
    >
      <Loaded query={{ ...query, data }}>
        {(dashboard) => (
          <>
            <Suspense>{isAdmin && looksNew(dashboard) && <FirstSteps />}</Suspense>
            <OpenWork {...dashboard} />
            <Attention {...dashboard} />
            <Box
              sx={{
                display: 'flex',
                flexWrap: 'wrap',
                alignItems: 'center',
                justifyContent: 'space-between',
                gap: 1.5,
                mb: -1,
              }}
            >
              <Typography variant="h2" sx={{ fontSize: 19 }}>
                {t('Treated waste')}
              </Typography>
              <Period value={months} onChange={(period) => set({ months: period })} />
            </Box>
            {!query.data && <FailureAlert failure={query.failure} onRetry={query.refetch} />}
            {dashboard.byTreatment.length > 0 ? (
              <Treated {...dashboard} />
            ) : (
              <Card>
                <Empty
                  icon={FiBarChart2}
                  title={t('Nothing was treated in this period')}
                  text={t('Weights appear here once a facility has received and treated them.')}
                />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
