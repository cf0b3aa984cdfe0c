export const admin = {
  searchPlaceholder: 'Find a complaint',
  tools: 'Tools',
  catalogueTools: 'Organisation',
  systemTools: 'System',
  openComplaints: 'Open complaints',
  openReports: 'Reports to review',
  openTickets: 'Open tickets',
  checklist: 'Finish setting up',
  notOpenNotice:
    'Residents see that the service is not open until it has settings and a department with a category.',
  missingSettings: "Enter the governorate's settings",
  missingDepartment: 'Add the first department',
  missingCategory: 'Add a category to {{department}}',
  missingOfficer: 'Add an officer to {{department}}',
};
