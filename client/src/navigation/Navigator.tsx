import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { useSession } from '@waste/frontend';
import type { ComponentType } from 'react';
import { commonScreens, commonTabs } from '../screens/common';
import { driverScreens, driverTabs, outboxScreens } from '../screens/driver';
import { generatorScreens, generatorTabs } from '../screens/generator';
import { manifestsScreens, manifestsTabs } from '../screens/manifests';
import { planningScreens, planningTabs } from '../screens/planning';
import { setupScreens, setupTabs } from '../screens/setup';
import { TabBar } from './TabBar';
import { ROLE_TABS } from './tabs';
import type { StackParams, TabParams } from './types';

const Stack = createStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const tabs = { ...commonTabs, ...generatorTabs, ...driverTabs, ...setupTabs, ...planningTabs, ...manifestsTabs };
const screens = Object.entries({
  ...commonScreens,
  ...generatorScreens,
  ...driverScreens,
  ...outboxScreens,
  ...setupScreens,
  ...planningScreens,
  ...manifestsScreens,
}) as [keyof StackParams, ComponentType][];

function RoleTabs() {
  const { me } = useSession();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {ROLE_TABS[me.role].map((name) => {
        const component = tabs[name];
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </Tab.Navigator>
  );
}

/** Details open above the role's tabs. Each screen draws its own header. */
export function Navigator() {
  return (
    // In a browser, a card without `flex` grows with its content, and its list never scrolls.
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
