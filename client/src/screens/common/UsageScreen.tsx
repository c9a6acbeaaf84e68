import { useFormat, useList } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, PagedList, Screen } from '../../components';

export function UsageScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Screen title={t('Your usage records')} scroll={false}>
      <PagedList
        list={useList('listUsage', {})}
        empty={{ icon: 'activity', title: t('Nothing recorded yet') }}
        renderItem={({ kind, name, at, platform, appVersion }) => (
          <Card rows>
            <ListRow
              icon={kind === 'sign_in' ? 'log-in' : 'eye'}
              tone="neutral"
              title={kind === 'sign_in' ? t('Signed in') : t('Opened {{screen}}', { screen: name })}
              detail={`${format.dateTime(at)} · ${platform} ${appVersion}`}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
