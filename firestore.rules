rules_version = '2';

// Access is denied unless a rule allows it. A client writes only its own profile
// and the read flag of its own notifications; every other write is a callable.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Repeats parseSession and isSessionActive of domain/users/session.ts.
    function isSessionActive(user) {
      let startedAtMs = request.auth.token.get('sessionStartedAtMs', request.auth.token.get('auth_time', 0) * 1000);
      let isRevoked = startedAtMs < user.get('sessionsRevokedAtMs', 0)
        && startedAtMs != user.get('exemptSessionStartedAtMs', null);
      let isStaffAccessRevoked = user.role != 'citizen' && startedAtMs < user.get('staffRoleRevokedAtMs', 0);
      return !isRevoked && !isStaffAccessRevoked;
    }

    // An ID token outlives a deletion, demotion or revocation, so the caller's document decides.
    function isCallerActive() {
      return !getCaller().deleted && isSessionActive(getCaller());
    }

    function isActiveUser(userId) {
      return isUser(userId) && isCallerActive();
    }

    function hasRole(role) {
      return request.auth != null
        && request.auth.token.get('role', null) == role
        && getCaller().role == role
        && isCallerActive();
    }

    function isOfficerOf(departmentId) {
      return hasRole('officer')
        && request.auth.token.departmentId == departmentId
        && getCaller().departmentId == departmentId;
    }

    function isAdmin() {
      return hasRole('admin');
    }

    function isStaffOf(departmentId) {
      return isAdmin() || isOfficerOf(departmentId);
    }

    function isOwnerOrStaff(data) {
      return isActiveUser(data.userId) || isStaffOf(data.departmentId);
    }

    // The documents that an offset skips are billed, and the app pages with cursors.
    function hasNoOffset() {
      return request.method == 'get' || request.query.get('offset', 0) in [0, null];
    }

    function isBoundedQuery() {
      return hasNoOffset() && request.query.limit <= 300;
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    match /settings/public {
      allow get: if true;
    }

    match /settings/catalogue {
      allow get: if true;
    }

    match /settings/districts {
      allow get: if true;
    }

    match /settings/districtBoundaries {
      allow get: if true;
    }

    match /districtBackfills/{backfillId} {
      allow get: if isAdmin();
    }

    match /settings/private {
      allow get: if isAdmin();
    }

    match /departments/{departmentId} {
      allow read: if hasNoOffset();
    }

    match /formerDepartmentNames/{nameId} {
      allow read: if hasNoOffset();
    }

    match /categories/{categoryId} {
      allow read: if hasNoOffset();
    }

    match /users/{userId} {
      // 2 to 60 code points, not all blank, without control, line break or direction override characters.
      function isValidDisplayName(name) {
        return name is string
          && name.matches('[^\\p{Cc}\\x{2028}-\\x{202E}\\x{2066}-\\x{2069}]{2,60}')
          && name.matches('.*[^\\p{Z}\\p{Cf}\\x{2800}\\x{3164}].*');
      }

      function isValidPreferences(preferences) {
        return preferences is map
          && preferences.keys().hasOnly(['complaints', 'appointments', 'lostFound', 'supportTickets', 'serviceNotices', 'outcomeSms'])
          && preferences.values().hasOnly([true, false]);
      }

      // A new account can inherit a suspension, and needs a name to finish its sign-in.
      function canChangeDisplayName() {
        return !resource.data.get('suspended', false) || resource.data.displayName == '';
      }

      function isValidProfileChange(profile, changedKeys) {
        return changedKeys.hasOnly(['displayName', 'language', 'notificationPreferences'])
          && profile.language in ['ar', 'en']
          && (!('displayName' in changedKeys)
            || (isValidDisplayName(profile.displayName) && canChangeDisplayName()))
          && (!('notificationPreferences' in changedKeys)
            || isValidPreferences(profile.notificationPreferences));
      }

      // The app signs out when this is false, and detects a deletion from the document.
      function canReadOwnProfile() {
        return isUser(userId) && (resource == null || isSessionActive(resource.data));
      }

      allow read: if hasNoOffset() && (canReadOwnProfile() || isAdmin());
      allow update: if isUser(userId)
        && !resource.data.deleted
        && isSessionActive(resource.data)
        && isValidProfileChange(request.resource.data, getChangedKeys());
    }

    match /complaints/{complaintId} {
      function getComplaint() {
        return get(/databases/$(database)/documents/complaints/$(complaintId)).data;
      }

      allow read: if hasNoOffset() && isOwnerOrStaff(resource.data);

      match /events/{eventId} {
        allow read: if hasNoOffset() && isOwnerOrStaff(getComplaint());
      }

      // An officer who filed the complaint as a citizen is its owner, not its staff.
      function isComplaintStaff() {
        return isAdmin() || (isOfficerOf(getComplaint().departmentId) && !isUser(getComplaint().userId));
      }

      match /internalNotes/{noteId} {
        allow read: if hasNoOffset() && isComplaintStaff();
      }

      match /staffEvents/{eventId} {
        allow read: if hasNoOffset() && isComplaintStaff();
      }

      match /staffNames/{userId} {
        allow read: if hasNoOffset() && isComplaintStaff();
      }
    }

    match /publicComplaints/{complaintId} {
      allow get: if true;
      allow list: if isBoundedQuery();
    }

    match /complaintSupports/{supportId} {
      allow read: if hasNoOffset() && isActiveUser(resource.data.userId);
    }

    match /overdueSummaries/{summaryId} {
      allow read: if hasNoOffset() && isActiveUser(resource.data.userId);
    }

    match /replyTemplates/{templateId} {
      allow read: if hasNoOffset() && isStaffOf(resource.data.departmentId);
    }

    match /publicStatistics/{reportId} {
      allow get: if true;
    }

    // A report is absent until the job's first run, which the screen must distinguish from a denial.
    match /staffStatistics/{reportId} {
      allow get: if isAdmin() || (resource == null ? hasRole('officer') : isOfficerOf(resource.data.departmentId));
    }

    match /statisticsEntries/{entryId} {
      allow read: if hasNoOffset() && isStaffOf(resource.data.departmentId);
    }

    match /notifications/{notificationId} {
      allow read: if hasNoOffset() && isActiveUser(resource.data.userId);
      allow update: if isActiveUser(resource.data.userId)
        && getChangedKeys().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    match /services/{serviceId} {
      allow read: if hasNoOffset();
    }

    match /slotTemplates/{templateId} {
      allow read: if hasNoOffset() && isAdmin();
    }

    match /slots/{slotId} {
      allow read: if hasNoOffset() && isAdmin();
    }

    match /officeClosures/{closureId} {
      allow read: if hasNoOffset() && isAdmin();
    }

    match /bulkCancellations/{cancellationId} {
      allow read: if hasNoOffset() && isAdmin();
    }

    match /appointments/{appointmentId} {
      allow read: if hasNoOffset() && isOwnerOrStaff(resource.data);
    }

    match /announcements/{announcementId} {
      allow get: if true;
      allow list: if isBoundedQuery();
    }

    match /lostFoundPosts/{postId} {
      allow read: if hasNoOffset() && (isAdmin() || isActiveUser(resource.data.userId));
    }

    match /publicPosts/{postId} {
      allow get: if true;
      allow list: if isBoundedQuery();
    }

    match /threads/{threadId} {
      function canReadThread(thread) {
        return request.auth != null
          && ((request.auth.uid in thread.participantIds && isCallerActive())
            || (thread.contextType == 'ticket' && isAdmin()));
      }

      allow read: if hasNoOffset() && canReadThread(resource.data);

      match /messages/{messageId} {
        allow read: if hasNoOffset() && canReadThread(get(/databases/$(database)/documents/threads/$(threadId)).data);
      }
    }

    match /userBlocks/{blockId} {
      allow read: if hasNoOffset() && isActiveUser(resource.data.userId);
    }

    // The app reads a user's usage to show an exhausted quota before the form.
    match /rateLimits/{usageId} {
      allow read: if hasNoOffset() && isActiveUser(resource.data.userId);
    }

    match /supportTickets/{ticketId} {
      allow read: if hasNoOffset() && (isAdmin() || isActiveUser(resource.data.userId));
    }

    match /moderationCases/{caseId} {
      allow read: if hasNoOffset() && isAdmin();
    }

    // A failed message no longer holds its recipient or text.
    match /queuedSms/{messageId} {
      allow read: if hasNoOffset() && isAdmin() && resource.data.status == 'failed';
    }

    match /apiKeys/{apiKeyId} {
      allow read: if hasNoOffset() && isAdmin();
    }

    match /auditLog/{entryId} {
      allow read: if hasNoOffset() && isAdmin();
    }
  }
}
