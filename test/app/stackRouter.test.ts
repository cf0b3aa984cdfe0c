import { CommonActions, StackRouter } from '@react-navigation/native';
import { getRouteId, overrideStackRouter } from '../../src/navigation/AppStack';

const OPTIONS = {
  routeNames: ['Home', 'List', 'Detail'],
  routeParamList: {},
  routeGetIdList: { Detail: getRouteId },
};
const HOME = { name: 'Home' };
const LIST = { name: 'List' };
const FIRST_DETAIL = { name: 'Detail', params: { id: 'first' } };
const SECOND_DETAIL = { name: 'Detail', params: { id: 'second' } };
const ROUTES = [HOME, FIRST_DETAIL, LIST];

test.each([
  ['goes back to an open document', FIRST_DETAIL, [HOME, FIRST_DETAIL]],
  ['pushes another document', SECOND_DETAIL, [...ROUTES, SECOND_DETAIL]],
  ['pushes an open screen that has no getId', HOME, [...ROUTES, HOME]],
  ['does not push the top screen again', LIST, ROUTES],
])('navigate %s', (_, { name, params }, expectedRoutes) => {
  const router = StackRouter({});
  const state = router.getRehydratedState({ routes: ROUTES }, OPTIONS);

  const { routes } = overrideStackRouter(router).getStateForAction(
    state,
    CommonActions.navigate(name, params),
    OPTIONS,
  );

  expect(routes).toMatchObject(expectedRoutes);
});
