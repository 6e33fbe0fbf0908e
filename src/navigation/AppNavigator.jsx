import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInScreen } from '../features/auth';
import {
  CategoryGridScreen,
  SavedScreen,
  TopListScreen,
} from '../features/lists';
import { MapScreen } from '../features/map';
import { MembershipScreen, PicksScreen } from '../features/membership';
import { MyReportsScreen, ReportScreen } from '../features/reports';
import { SearchScreen } from '../features/search';
import {
  CreditsScreen,
  MoreScreen,
  PrivacyScreen,
  SettingsScreen,
} from '../features/settings';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const NO_HEADER = { headerShown: false };

function TopListsTab() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Categories" getComponent={() => CategoryGridScreen} />
      <Stack.Screen name="TopList" getComponent={() => TopListScreen} />
    </Stack.Navigator>
  );
}

function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      backBehavior="history"
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={{ title: 'Map', icon: 'map-o' }}
      />
      <Tabs.Screen
        name="TopLists"
        component={TopListsTab}
        options={{ title: 'Top lists', icon: 'list-ol' }}
      />
      <Tabs.Screen
        name="Picks"
        getComponent={() => PicksScreen}
        options={{ title: 'Picks', icon: 'star-o' }}
      />
      <Tabs.Screen
        name="More"
        getComponent={() => MoreScreen}
        options={{ title: 'More', icon: 'ellipsis-h' }}
      />
    </Tabs.Navigator>
  );
}

// With inline requires, `getComponent` loads a screen's code when it is opened.
export function AppNavigator() {
  const { isDark, colors } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Search" getComponent={() => SearchScreen} />
        <Stack.Screen name="Saved" getComponent={() => SavedScreen} />
        <Stack.Screen name="Report" getComponent={() => ReportScreen} />
        <Stack.Screen name="MyReports" getComponent={() => MyReportsScreen} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="Membership" getComponent={() => MembershipScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
