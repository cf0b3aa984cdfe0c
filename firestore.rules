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

    // An ID token outlives a deletion or demotion by up to an hour, so these
    // three functions also check the caller's document.
    function isActiveUser(userId) {
      return isUser(userId) && !getCaller().deleted;
    }

    function hasRole(role) {
      return request.auth != null
        && request.auth.token.get('role', null) == role
        && getCaller().role == role
        && !getCaller().deleted;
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

    match /settings/private {
      allow get: if isAdmin();
    }

    match /departments/{departmentId} {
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
          && preferences.keys().hasOnly(['complaints', 'appointments', 'lostFound', 'supportTickets'])
          && preferences.values().hasOnly([true, false]);
      }

      function isValidProfileChange(profile, changedKeys) {
        return changedKeys.hasOnly(['displayName', 'language', 'notificationPreferences'])
          && profile.language in ['ar', 'en']
          && (!('displayName' in changedKeys)
            || (isValidDisplayName(profile.displayName) && !profile.get('suspended', false)))
          && (!('notificationPreferences' in changedKeys)
            || isValidPreferences(profile.notificationPreferences));
      }

      allow read: if hasNoOffset() && (isUser(userId) || isAdmin());
      allow update: if isUser(userId)
        && !resource.data.deleted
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

      match /internalNotes/{noteId} {
        allow read: if hasNoOffset() && isStaffOf(getComplaint().departmentId);
      }
    }

    match /publicComplaints/{complaintId} {
      allow get: if true;
      allow list: if isBoundedQuery();
    }

    match /complaintSupports/{supportId} {
      allow read: if hasNoOffset() && isActiveUser(resource.data.userId);
    }

    match /replyTemplates/{templateId} {
      allow read: if hasNoOffset() && isStaffOf(resource.data.departmentId);
    }

    match /departmentStatistics/{statisticsId} {
      allow get: if true;
      allow list: if isBoundedQuery();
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
      allow get: if resource.data.hidden == false;
      allow list: if resource.data.hidden == false && isBoundedQuery();
      allow read: if hasNoOffset() && (isAdmin() || isActiveUser(resource.data.userId));
    }

    match /threads/{threadId} {
      function canReadThread(thread) {
        return request.auth != null
          && ((request.auth.uid in thread.participantIds && !getCaller().deleted)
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

    match /supportTickets/{ticketId} {
      allow read: if hasNoOffset() && (isAdmin() || isActiveUser(resource.data.userId));
    }

    match /abuseReports/{reportId} {
      allow read: if hasNoOffset() && isAdmin();
    }

    // A failed message no longer holds its recipient or text.
    match /queuedSms/{messageId} {
      allow read: if hasNoOffset() && isAdmin() && resource.data.status == 'failed';
    }

    match /auditLog/{entryId} {
      allow read: if hasNoOffset() && isAdmin();
    }
  }
}
