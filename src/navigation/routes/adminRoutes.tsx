import ApiKeyListScreen from '../../screens/admin/apiKeys/ApiKeyListScreen';
import AuditLogScreen from '../../screens/admin/audit/AuditLogScreen';
import CategoryFormScreen from '../../screens/admin/catalogue/CategoryFormScreen';
import CategoryListScreen from '../../screens/admin/catalogue/CategoryListScreen';
import DepartmentFormScreen from '../../screens/admin/catalogue/DepartmentFormScreen';
import DepartmentListScreen from '../../screens/admin/catalogue/DepartmentListScreen';
import DistrictFormScreen from '../../screens/admin/districts/DistrictFormScreen';
import DistrictImportScreen from '../../screens/admin/districts/DistrictImportScreen';
import DistrictListScreen from '../../screens/admin/districts/DistrictListScreen';
import ModerationCaseScreen from '../../screens/admin/moderation/ModerationCaseScreen';
import ModerationScreen from '../../screens/admin/moderation/ModerationScreen';
import BulkCancellationListScreen from '../../screens/admin/schedule/BulkCancellationListScreen';
import ClosureFormScreen from '../../screens/admin/schedule/ClosureFormScreen';
import ClosureListScreen from '../../screens/admin/schedule/ClosureListScreen';
import OpeningHoursScreen from '../../screens/admin/schedule/OpeningHoursScreen';
import ServiceFormScreen from '../../screens/admin/schedule/ServiceFormScreen';
import ServiceListScreen from '../../screens/admin/schedule/ServiceListScreen';
import RetentionScreen from '../../screens/admin/settings/RetentionScreen';
import SettingsScreen from '../../screens/admin/settings/SettingsScreen';
import AccountListScreen from '../../screens/admin/staff/AccountListScreen';
import AccountScreen from '../../screens/admin/staff/AccountScreen';
import StaffFormScreen from '../../screens/admin/staff/StaffFormScreen';
import TicketQueueScreen from '../../screens/admin/TicketQueueScreen';
import AdminReceptionScreen from '../../screens/reception/AdminReceptionScreen';
import ReceptionPickerScreen from '../../screens/reception/ReceptionPickerScreen';
import { AppStack, getRouteId } from '../AppStack';

export const ADMIN_ROUTES = (
  <>
    <AppStack.Screen name="Account" component={AccountScreen} />
    <AppStack.Screen name="AccountList" component={AccountListScreen} />
    <AppStack.Screen name="AuditLog" component={AuditLogScreen} />
    <AppStack.Screen name="CategoryForm" component={CategoryFormScreen} />
    <AppStack.Screen name="CategoryList" component={CategoryListScreen} />
    <AppStack.Screen name="ClosureForm" component={ClosureFormScreen} />
    <AppStack.Screen
      name="BulkCancellationList"
      component={BulkCancellationListScreen}
    />
    <AppStack.Screen name="ClosureList" component={ClosureListScreen} />
    <AppStack.Screen name="DepartmentForm" component={DepartmentFormScreen} />
    <AppStack.Screen name="DepartmentList" component={DepartmentListScreen} />
    <AppStack.Screen name="DistrictForm" component={DistrictFormScreen} />
    <AppStack.Screen name="DistrictImport" component={DistrictImportScreen} />
    <AppStack.Screen name="ApiKeyList" component={ApiKeyListScreen} />
    <AppStack.Screen name="DistrictList" component={DistrictListScreen} />
    <AppStack.Screen name="OpeningHours" component={OpeningHoursScreen} />
    <AppStack.Screen
      name="ModerationCase"
      component={ModerationCaseScreen}
      getId={getRouteId}
    />
    <AppStack.Screen name="Retention" component={RetentionScreen} />
    <AppStack.Screen name="ServiceForm" component={ServiceFormScreen} />
    <AppStack.Screen name="ServiceList" component={ServiceListScreen} />
    <AppStack.Screen name="ReceptionPicker" component={ReceptionPickerScreen} />
    <AppStack.Screen name="AdminReception" component={AdminReceptionScreen} />
    <AppStack.Screen
      name="Settings"
      component={SettingsScreen}
      getId={getRouteId}
    />
    <AppStack.Screen
      name="StaffForm"
      component={StaffFormScreen}
      getId={getRouteId}
    />
    {/* A count opens these instead of their tabs, which keep their last filter. */}
    <AppStack.Screen name="OpenReports" component={ModerationScreen} />
    <AppStack.Screen name="OpenTickets" component={TicketQueueScreen} />
  </>
);
