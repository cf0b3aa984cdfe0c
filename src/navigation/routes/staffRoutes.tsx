import PersonalItemsScreen from '../../screens/account/PersonalItemsScreen';
import AnnouncementFormScreen from '../../screens/announcements/AnnouncementFormScreen';
import TeamWorkloadScreen from '../../screens/officer/assignment/TeamWorkloadScreen';
import ComplaintExportScreen from '../../screens/officer/ComplaintExportScreen';
import StaffComplaintScreen from '../../screens/officer/detail/StaffComplaintScreen';
import DuplicateListScreen from '../../screens/officer/duplicates/DuplicateListScreen';
import OverdueSummaryScreen from '../../screens/officer/overdue/OverdueSummaryScreen';
import ComplaintQueueScreen from '../../screens/officer/queue/ComplaintQueueScreen';
import ComplaintSearchScreen from '../../screens/officer/queue/ComplaintSearchScreen';
import QueueMapScreen from '../../screens/officer/queue/QueueMapScreen';
import ReplyTemplateListScreen from '../../screens/officer/templates/ReplyTemplateListScreen';
import StaffBookingScreen from '../../screens/reception/StaffBookingScreen';
import StatisticsListScreen from '../../screens/statistics/StatisticsListScreen';
import StaffFilingScreen from '../../screens/telephone/StaffFilingScreen';
import { AppStack, getRouteId } from '../AppStack';

export const STAFF_ROUTES = (
  <>
    <AppStack.Screen
      name="AnnouncementForm"
      component={AnnouncementFormScreen}
    />
    <AppStack.Screen name="ComplaintExport" component={ComplaintExportScreen} />
    <AppStack.Screen
      name="OverdueSummary"
      component={OverdueSummaryScreen}
      getId={getRouteId}
    />
    <AppStack.Screen
      name="ComplaintQueue"
      component={ComplaintQueueScreen}
      getId={getRouteId}
    />
    <AppStack.Screen name="ComplaintSearch" component={ComplaintSearchScreen} />
    <AppStack.Screen
      name="QueueMap"
      component={QueueMapScreen}
      getId={getRouteId}
    />
    <AppStack.Screen name="DuplicateList" component={DuplicateListScreen} />
    <AppStack.Screen name="PersonalItems" component={PersonalItemsScreen} />
    <AppStack.Screen
      name="StaffComplaint"
      component={StaffComplaintScreen}
      getId={getRouteId}
    />
    <AppStack.Screen name="StaffBooking" component={StaffBookingScreen} />
    <AppStack.Screen name="StaffFiling" component={StaffFilingScreen} />
    <AppStack.Screen
      name="StatisticsList"
      component={StatisticsListScreen}
      getId={getRouteId}
    />
  </>
);

export const OFFICER_ROUTES = (
  <>
    <AppStack.Screen
      name="ReplyTemplateList"
      component={ReplyTemplateListScreen}
    />
    <AppStack.Screen name="TeamWorkload" component={TeamWorkloadScreen} />
  </>
);
