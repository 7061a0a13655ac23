import type {
  NavigationAction,
  Router,
  RouterConfigOptions,
  StackNavigationState,
} from '@react-navigation/native';

import type { RootStackParamList } from '../navigation/routes';

type StackState = StackNavigationState<RootStackParamList>;

/**
 * Overrides the stack's router so that the tabs, once they exist, lie under every screen.
 * A link that waited for sign-in would otherwise be the only screen, with no way out.
 */
export function keepTabsAtBottom<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  function prependTabs(state: StackState, options: RouterConfigOptions): StackState {
    const hasTabs = state.routes.some(({ name }) => name === 'Tabs');
    if (hasTabs || !options.routeNames.includes('Tabs')) return state;
    const routes = [
      { name: 'Tabs' as const },
      ...state.routes.map(({ key, name, params }) => ({ key, name, params })),
    ];
    return router.getRehydratedState({ routes }, options);
  }

  return {
    getRehydratedState: (state, options) =>
      prependTabs(router.getRehydratedState(state, options), options),
    getStateForRouteNamesChange: (state, options) =>
      prependTabs(router.getStateForRouteNamesChange(state, options), options),
  };
}
