import { useCalendar, useOpenRequests, usePlanner, useRead, type Planner, type PlanStart } from '@waste/frontend';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Loaded, Screen, Text, toast, useDiscardGuard } from '../../components';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { modalAnimation } from '../../styles/motion';
import { GUTTER, makeStyles } from '../../styles/theme';
import { DAYS_SHOWN, RequestPicker } from './RequestPicker';
import { RouteForm } from './RouteForm';

function AddStops({ planner, onClose }: { planner: Planner; onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const calendar = useCalendar(planner.open.items, DAYS_SHOWN);
  return (
    <Modal
      animationType={modalAnimation('slide')}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('Add stops')}
      onRequestClose={onClose}
    >
      <View style={[styles.sheet, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.head}>
          <Text role="heading" variant="heading">
            {t('Add stops')}
          </Text>
          <Button small label={t('Done')} onPress={onClose} />
        </View>
        <RequestPicker
          open={planner.open}
          calendar={calendar}
          pickedIds={planner.pickedIds}
          onToggle={planner.toggle}
        />
      </View>
    </Modal>
  );
}

function Editor({ title, start }: { title: string; start: PlanStart }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const planner = usePlanner(start);
  const release = useDiscardGuard(planner.isDirty);
  const [isAdding, setAdding] = useState(false);

  async function save(): Promise<boolean> {
    const outcome = await planner.save();
    if (!toast.outcome(outcome, start.route ? t('Route saved') : t('Route planned. The driver has been told.')))
      return false;
    release();
    if (outcome?.status === 'saved' && !start.route) navigation.replace('Route', { id: outcome.data.id });
    else navigation.goBack();
    return true;
  }

  return (
    <>
      <RouteForm title={title} planner={planner} onAddStops={() => setAdding(true)} onSave={save} />
      {isAdding && <AddStops planner={planner} onClose={() => setAdding(false)} />}
    </>
  );
}

export function PlanRouteScreen({ route: { params } }: ScreenProps<'PlanRoute'>) {
  const { t } = useTranslation();
  const open = useOpenRequests();
  const read = useRead('getRoute', 'id' in params ? params : null);
  const [picked] = useState(() => {
    const byId = new Map(open.items?.map((request) => [request.id, request]));
    return 'id' in params ? null : { date: params.date, stops: params.requestIds.flatMap((id) => byId.get(id) ?? []) };
  });

  const title = picked ? t('New route') : t('Edit route');
  const start = picked ?? (read.data && { route: read.data });
  // Deferred, so that the screen opens at once, and the form is built between frames.
  const isBuilt = useDeferredValue(Boolean(start), false);

  if (start && isBuilt) return <Editor title={title} start={start} />;
  return (
    <Screen title={title}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.page },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: GUTTER,
    paddingBottom: 12,
  },
}));
