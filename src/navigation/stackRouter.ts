import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';

const REMOVING_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Applies `goBack` and `replace` to the calling screen. The default is the top screen, which is
 * another one if the user navigated while the caller's request was pending.
 */
export const bindActionsToSource = <
  State extends NavigationState,
  Action extends NavigationAction,
>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> => ({
  getStateForAction(state, action, options) {
    if (!action.source || !REMOVING_ACTION_TYPES.includes(action.type)) {
      return router.getStateForAction(state, action, options);
    }
    return state.routes.some(({key}) => key === action.source)
      ? router.getStateForAction(state, {...action, target: state.key}, options)
      : state;
  },
});
