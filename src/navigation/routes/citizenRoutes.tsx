import ServicePickerScreen from '../../screens/appointments/booking/ServicePickerScreen';
import SlotPickerScreen from '../../screens/appointments/booking/SlotPickerScreen';
import BlockedUserListScreen from '../../screens/lostFound/BlockedUserListScreen';
import LostFoundFormScreen from '../../screens/lostFound/LostFoundFormScreen';
import OwnPostListScreen from '../../screens/lostFound/OwnPostListScreen';
import ThreadListScreen from '../../screens/lostFound/ThreadListScreen';
import ThreadScreen from '../../screens/lostFound/ThreadScreen';
import { AppStack, getRouteId } from '../AppStack';

export const CITIZEN_ROUTES = (
  <>
    <AppStack.Screen name="LostFoundForm" component={LostFoundFormScreen} />
    <AppStack.Screen name="BlockedUserList" component={BlockedUserListScreen} />
    <AppStack.Screen name="OwnPostList" component={OwnPostListScreen} />
    <AppStack.Screen name="ServicePicker" component={ServicePickerScreen} />
    <AppStack.Screen name="SlotPicker" component={SlotPickerScreen} />
    <AppStack.Screen
      name="Thread"
      component={ThreadScreen}
      getId={getRouteId}
    />
    <AppStack.Screen name="ThreadList" component={ThreadListScreen} />
  </>
);
