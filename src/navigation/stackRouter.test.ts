import {
  CommonActions,
  StackActions,
  StackRouter,
} from '@react-navigation/native';
import {bindActionsToSource} from './stackRouter';

const ROUTE_NAMES = ['Tabs', 'Form', 'Other', 'Result'];
const ACTIONS = {
  goBack: CommonActions.goBack(),
  replace: StackActions.replace('Result'),
};

const dispatchFromForm = (action, names) => {
  const {routes} = bindActionsToSource(StackRouter({})).getStateForAction(
    {
      key: 'stack',
      index: names.length - 1,
      routeNames: ROUTE_NAMES,
      routes: names.map(name => ({key: name, name})),
      preloadedRoutes: [],
    },
    {...action, source: 'Form'},
    {routeNames: ROUTE_NAMES, routeParamList: {}, routeGetIdList: {}},
  );
  return routes.map(({name}) => name);
};

it.each([
  ['goBack', ['Tabs', 'Form'], ['Tabs']],
  ['goBack', ['Tabs', 'Other'], ['Tabs', 'Other']],
  ['goBack', ['Tabs', 'Form', 'Other'], ['Tabs', 'Other']],
  ['replace', ['Tabs', 'Form'], ['Tabs', 'Result']],
  ['replace', ['Tabs'], ['Tabs']],
  ['replace', ['Tabs', 'Form', 'Other'], ['Tabs', 'Result', 'Other']],
])('%s from Form turns %j into %j', (actionName, names, expectedNames) => {
  expect(dispatchFromForm(ACTIONS[actionName], names)).toEqual(expectedNames);
});
