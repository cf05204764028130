import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useStackNavigation, type TabParamList } from '../navigation/routes';

/** Returns a callback that closes every stacked screen and shows the tab `tabName`. */
export function useShowTab(): (tabName: keyof TabParamList) => void {
  const navigation = useStackNavigation();
  return tabName => {
    const [tabsRoute] = navigation.getState().routes;
    // Passing `screen` renders the tab navigator a second time, even for the tab that it already shows.
    navigation.popTo('Tabs', getFocusedRouteNameFromRoute(tabsRoute) === tabName ? undefined : { screen: tabName });
  };
}
