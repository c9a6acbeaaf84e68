import { useFirstSteps, type FirstStep } from '@waste/frontend';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Row, Text } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { makeStyles } from '../../styles/theme';

/** Leads a new admin one step at a time. It draws nothing once the organisation has a route. */
export function FirstSteps() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const progress = useFirstSteps();
  if (!progress?.next) return null;
  const { steps, next, doneCount } = progress;

  function open({ goal, role }: FirstStep) {
    if (goal === 'organization') navigation.navigate('Organization');
    else if (goal === 'request') navigation.navigate('Request', {});
    else if (goal === 'route') navigation.navigate('Tabs', { screen: 'Plan' });
    else navigation.navigate('SetupItem', { list: goal, role });
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="heading">
        {t('Get to your first route')}
      </Text>
      <Row gap={4}>
        {steps.map(({ label, done }) => (
          <View key={label} style={[styles.step, done && styles.done]} />
        ))}
      </Row>
      <Text variant="second">{t('{{done}} of {{total}} done', { done: doneCount, total: steps.length })}</Text>
      <Button icon="arrow-right" label={next.label} onPress={() => open(next)} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  step: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.border },
  done: { backgroundColor: colors.brand },
}));
