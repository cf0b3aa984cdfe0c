import LegalDocumentScreen from '../../screens/account/LegalDocumentScreen';
import AnnouncementListScreen from '../../screens/announcements/AnnouncementListScreen';
import AnnouncementScreen from '../../screens/announcements/AnnouncementScreen';
import PinnedNoticeListScreen from '../../screens/announcements/PinnedNoticeListScreen';
import LostFoundPostScreen from '../../screens/lostFound/LostFoundPostScreen';
import PublicComplaintScreen from '../../screens/publicComplaints/PublicComplaintScreen';
import StatisticsScreen from '../../screens/statistics/StatisticsScreen';
import TechnicalSupportScreen from '../../screens/supportTickets/TechnicalSupportScreen';
import { AppStack, getRouteId } from '../AppStack';

export const PUBLIC_ROUTES = (
  <>
    <AppStack.Screen
      name="Announcement"
      component={AnnouncementScreen}
      getId={getRouteId}
    />
    <AppStack.Screen
      name="AnnouncementList"
      component={AnnouncementListScreen}
    />
    <AppStack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    <AppStack.Screen
      name="LostFoundPost"
      component={LostFoundPostScreen}
      getId={getRouteId}
    />
    <AppStack.Screen
      name="PinnedNoticeList"
      component={PinnedNoticeListScreen}
    />
    <AppStack.Screen
      name="PublicComplaint"
      component={PublicComplaintScreen}
      getId={getRouteId}
    />
    <AppStack.Screen name="Statistics" component={StatisticsScreen} />
    <AppStack.Screen
      name="TechnicalSupport"
      component={TechnicalSupportScreen}
    />
  </>
);
