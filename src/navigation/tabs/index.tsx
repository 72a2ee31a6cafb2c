import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {type ComponentType, type PropsWithChildren, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DoubleTapGuard} from '@/components/DoubleTapGuard';
import type {TabParamList} from '../routes';
import {styles} from './styles';
import {TabBar} from './TabBar';

interface TabPageProps extends PropsWithChildren {
  isSelected: boolean;
}

/** Mounts children at the first visit. It then hides them offscreen, since display: 'none' discards scroll positions on iOS. */
function TabPage({isSelected, children}: TabPageProps) {
  const [hasBeenSelected, setHasBeenSelected] = useState(isSelected);
  if (isSelected && !hasBeenSelected) {
    setHasBeenSelected(true);
  }

  return (
    <View
      aria-hidden={!isSelected}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isSelected && styles.hiddenPage]}>
      {hasBeenSelected && children}
    </View>
  );
}

/** TabRouter makes Android's Back return to the first tab. */
function TabNavigator({children}: Required<PropsWithChildren>) {
  const {state, descriptors, navigation, NavigationContent} =
    useNavigationBuilder(TabRouter, {children});

  return (
    <NavigationContent>
      <View style={styles.pages}>
        {state.routes.map((route, index) => (
          <TabPage key={route.key} isSelected={index === state.index}>
            {descriptors[route.key]?.render()}
          </TabPage>
        ))}
        <DoubleTapGuard contentKey={state.index} />
      </View>
      <TabBar
        selectedName={state.routeNames[state.index]}
        onSelect={name => navigation.navigate(name)}
      />
    </NavigationContent>
  );
}

export const Tab: {
  Navigator: typeof TabNavigator;
  Screen: ComponentType<{name: keyof TabParamList; component: ComponentType}>;
} = createNavigatorFactory(TabNavigator)();
