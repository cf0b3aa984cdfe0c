import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LegalDocumentName } from '../../domain/legal/legalDocuments';
import type { PostType } from '../../domain/lostFound/lostFoundPost';
import type { Metric } from '../../domain/statistics/statisticsReport';
import type { QueueRouteParams } from '../services/queueQuery';
import type { StatisticsFilters } from '../services/statisticsService';

export type CitizenTabParams = {
  CitizenHome: undefined;
  Complaints: { section: 'own' | 'public' } | undefined;
  Appointments: undefined;
  LostFound: undefined;
  More: undefined;
};

export type OfficerTabParams = Record<
  'Queue' | 'Day' | 'Announcements' | 'More',
  undefined
>;

export type AdminTabParams = Record<
  'Overview' | 'Moderation' | 'Tickets' | 'Announcements' | 'More',
  undefined
>;

/** Routes carry ids, never documents. A form without its id creates a new document. */
export type AppRouteParams = {
  UpdateRequired: undefined;

  // Sign-in
  Onboarding: undefined;
  PhoneSignIn: undefined;
  CodeEntry: { phone: string; sentAtMs: number };
  DisplayName: { userId: string };

  // Tabs
  CitizenTabs: NavigatorScreenParams<CitizenTabParams> | undefined;
  OfficerTabs: undefined;
  AdminTabs: undefined;

  // Public
  Announcement: { announcementId: string };
  AnnouncementList: undefined;
  PinnedNoticeList: undefined;
  LegalDocument: { name: LegalDocumentName };
  LostFoundPost: { postId: string };
  PublicComplaint: { complaintId: string };
  Statistics: undefined;
  TechnicalSupport: undefined;

  // Any signed-in user
  AppointmentDetail: { appointmentId: string };
  ComplaintDetail: { complaintId: string };
  ComplaintWizard: { draftId: string };
  Inbox: undefined;
  SupportTicket: { ticketId: string };
  SupportTicketForm: undefined;

  // Citizen
  LostFoundForm: { postId: string } | { type: PostType };
  OwnPostList: undefined;
  BlockedUserList: undefined;
  ServicePicker: { departmentId?: string };
  SlotPicker: { serviceId: string; appointmentId?: string };
  Thread: { threadId: string };
  ThreadList: { postId?: string };

  // Staff
  AnnouncementForm: { announcementId?: string };
  ComplaintExport: undefined;
  ComplaintQueue: QueueRouteParams | undefined;
  ComplaintSearch: undefined;
  OverdueSummary: { summaryId: string };
  DuplicateList: { departmentId: string; primaryComplaintId: string };
  PersonalItems: undefined;
  QueueMap: QueueRouteParams;
  TeamWorkload: undefined;
  ReplyTemplateList: undefined;
  StaffBooking: { departmentId: string };
  StaffComplaint: { complaintId: string };
  StaffFiling: undefined;
  StatisticsList: StatisticsFilters & { metric: Metric; monthIndex: number };

  // Admin
  Account: { userId: string };
  AccountList: undefined;
  AdminReception: { departmentId: string };
  AuditLog: { personId: string } | undefined;
  CategoryForm: { categoryId?: string; departmentId?: string };
  CategoryList: undefined;
  ClosureForm: { closureId?: string };
  BulkCancellationList: undefined;
  ClosureList: undefined;
  DepartmentForm: { departmentId?: string };
  DepartmentList: undefined;
  DistrictForm: { districtId: string };
  DistrictImport: undefined;
  ApiKeyList: undefined;
  DistrictList: undefined;
  ModerationCase: { caseId: string };
  ReceptionPicker: undefined;
  OpenReports: undefined;
  OpenTickets: undefined;
  OpeningHours: { serviceId: string };
  Retention: undefined;
  ServiceForm: { serviceId?: string };
  ServiceList: undefined;
  Settings: undefined;
  StaffForm: { userId?: string; departmentId?: string };
};

export type AppScreenProps<Name extends keyof AppRouteParams> =
  NativeStackScreenProps<AppRouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppRouteParams {}
  }
}
