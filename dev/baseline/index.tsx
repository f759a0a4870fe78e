// The benchmark's reference: the libraries and fonts of the preview, and one empty screen.
// With `?touch` it shows the reference for touches instead.
import '@react-native-community/slider';
import 'date-fns/format';
import 'date-fns/locale/he';
import 'expo-audio';
import 'expo-camera';
import 'expo-crypto';
import 'expo-image';
import 'expo-image-manipulator';
import 'expo-image-picker';
import 'expo-linear-gradient';
import 'expo-splash-screen';
import 'expo-status-bar';
import 'fflate';
import 'idb-keyval';
import 'papaparse';
import 'react-native-reanimated';
import 'react-native-svg';
import 'zod';
import 'zustand';

import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_ASSETS } from '../../src/theme/typography';

const Stack = createNativeStackNavigator();

function EmptyScreen(): ReactElement {
  return <View role="button" aria-label="baseline" />;
}

function getScreen(): ComponentType {
  const isTouchReference = new URLSearchParams(window.location.search).has('touch');
  return isTouchReference ? require('./TouchReference').TouchReference : EmptyScreen;
}

function BaselineApp(): ReactElement | null {
  const [areFontsLoaded] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  if (!areFontsLoaded) return null;
  return (
    <GestureHandlerRootView>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Empty" getComponent={getScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>
  );
}

registerRootComponent(BaselineApp);
