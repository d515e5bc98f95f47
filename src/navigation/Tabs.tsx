import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {HouseholdStrip} from '../components/strip/HouseholdStrip';
import {useAppState} from '../context/AppContext';
import {fonts, sizes, textStyles} from '../context/theme';
import {useColors} from '../context/ThemeContext';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {InsightsScreen} from '../screens/insights/InsightsScreen';
import {HomeScreen} from '../screens/rooms/HomeScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {ListScreen} from '../screens/shopping/ListScreen';
import {activeItems} from '../store/listSelectors';
import {tabLayout} from './layouts';
import type {ScreenProps, TabRoutes} from './types';
import {useReminderTaps} from './useReminderTaps';

const Tab = createBottomTabNavigator<TabRoutes>();

const SHARED_OPTIONS: BottomTabNavigationOptions = {
  header: () => <HouseholdStrip />,
  lazy: true,
  freezeOnBlur: true,
  // Five labels have no room to grow. iOS enlarges one on a long press.
  tabBarAllowFontScaling: false,
  tabBarLabelStyle: {...textStyles.caption, fontFamily: fonts.medium},
};

function withIcon(name: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({focused}) => (
      <Icon name={name} color={focused ? 'primaryText' : 'secondaryText'} />
    ),
  };
}

export function Tabs({navigation}: ScreenProps<'Tabs'>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const itemCount = useAppState(state => activeItems(state).length);
  useReminderTaps(navigation);
  return (
    <Tab.Navigator
      screenLayout={tabLayout}
      screenOptions={{
        ...SHARED_OPTIONS,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarBadgeStyle: {
          fontFamily: fonts.medium,
          color: colors.card,
          backgroundColor: colors.low,
        },
        tabBarStyle: {height: sizes.tabBar + insets.bottom},
      }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={withIcon('home')}
      />
      <Tab.Screen
        name="List"
        component={ListScreen}
        options={{...withIcon('cart'), tabBarBadge: itemCount || undefined}}
      />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={withIcon('chart-bar')}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={withIcon('calendar-month')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={withIcon('cog')}
      />
    </Tab.Navigator>
  );
}
