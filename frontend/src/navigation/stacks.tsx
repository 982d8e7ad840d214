import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import * as tools from '../screens';
import type { Screens, ToolScreens } from './routes';

const NativeStack = createNativeStackNavigator();

const collectScreens = (kind: keyof ToolScreens): Screens =>
  Object.assign({}, ...Object.values(tools).map((tool) => tool[kind]));
export const PAGES = collectScreens('pages');
export const FORMS = collectScreens('forms');

interface Props {
  screens: Screens;
  /** Pushed from below rather than presented, since iOS would hide sheets and toasts under a presented screen. */
  forms?: Screens;
  initialRoute?: keyof Screens;
}

function renderScreens(screens: Screens, options?: NativeStackNavigationOptions): ReactNode {
  return Object.entries(screens).map(([name, component]) => (
    <NativeStack.Screen key={name} name={name} component={component as ComponentType} options={options} />
  ));
}

export function Stack({ screens, forms = {}, initialRoute }: Props) {
  const reducedMotion = useReducedMotion();
  return (
    <NativeStack.Navigator
      initialRouteName={initialRoute}
      screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
    >
      {renderScreens(screens)}
      {renderScreens(forms, { animation: reducedMotion ? 'none' : 'slide_from_bottom' })}
    </NativeStack.Navigator>
  );
}
