import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayProvider } from '../components/modals/OverlayProvider';
import { useTheme } from '../context/ThemeContext';
import { AppListeners } from './AppListeners';
import { ROUTES } from './routes';

const Stack = createStackNavigator();

export const navigationRef = createNavigationContainerRef();

export function AppNavigator() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.pageBackground },
  };
  const screenOptions = {
    headerShown: false,
    cardStyle: styles.card,
    ...(isMotionReduced && { animation: 'none' }),
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={screenOptions}>
          {ROUTES.map(route => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Navigator>
        <AppListeners />
      </OverlayProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
