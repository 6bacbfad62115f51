import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../hooks/useServices';
import { AboutScreen } from '../screens/AboutScreen';
import { AddCardScreen } from '../screens/AddCardScreen/AddCardScreen';
import { EventLogScreen } from '../screens/EventLogScreen/EventLogScreen';
import { MatchesScreen } from '../screens/MatchesScreen/MatchesScreen';
import { MatchFormScreen } from '../screens/MatchFormScreen/MatchFormScreen';
import { MatchScreen } from '../screens/MatchScreen/MatchScreen';
import { PaywallScreen } from '../screens/PaywallScreen/PaywallScreen';
import { RulesScreen } from '../screens/RulesScreen/RulesScreen';
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen';
import { ShootOutScreen } from '../screens/ShootOutScreen/ShootOutScreen';

const Stack = createStackNavigator();

const MODAL_OPTIONS = { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false };

function getMatchRouteId({ params }) {
  return params.matchId;
}

function getInitialState(matchId) {
  const matchRoutes = matchId === null ? [] : [{ name: 'Match', params: { matchId } }];
  return { routes: [{ name: 'Matches' }, ...matchRoutes] };
}

/** The app's one stack. A tapped notification opens its match. */
export function Navigator({ initialMatchId }) {
  const theme = useTheme();
  const { alerts } = useServices();
  const navigation = useNavigationContainerRef();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      return alerts.onOpen((matchId) => navigation.navigate('Match', { matchId }, { pop: true }));
    }
  }, [alerts, navigation, isReady]);

  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme.navigation}
      initialState={getInitialState(initialMatchId)}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Matches" component={MatchesScreen} />
        <Stack.Screen name="MatchForm" component={MatchFormScreen} />
        <Stack.Screen name="Match" component={MatchScreen} getId={getMatchRouteId} />
        <Stack.Screen name="EventLog" component={EventLogScreen} />
        <Stack.Screen
          name="ShootOut"
          component={ShootOutScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="AddCard" component={AddCardScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
