import { useNavigation } from '@react-navigation/native';

import type { TabRoutes } from '../navigation/types';

/** The returned function closes every screen above the tabs and selects `tabName`. */
export function useTabNavigation(): (tabName: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
