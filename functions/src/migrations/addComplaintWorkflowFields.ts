import type { Migration } from './migration';

/** Queries filter on these fields, and Firestore omits a document that lacks one. */
export const addComplaintWorkflowFields: Migration = {
  number: 8,
  description: "Add the queue's and the statistics' fields to complaints",
  collectionId: 'complaints',
  computeFields: snapshot => ({
    channel: snapshot.get('channel') ?? 'app',
    districtId: snapshot.get('districtId') ?? null,
    isUrgent: snapshot.get('isUrgent') ?? false,
    assigneeId: snapshot.get('assigneeId') ?? null,
    primaryComplaintId: snapshot.get('primaryComplaintId') ?? null,
    duplicateCount: snapshot.get('duplicateCount') ?? 0,
    escalatedAt: snapshot.get('escalatedAt') ?? null,
    originalDueAt: snapshot.get('originalDueAt') ?? snapshot.get('dueAt'),
    queueDueDate: snapshot.get('queueDueDate') ?? {
      dueLocalDate: snapshot.get('dueLocalDate'),
      dueLocalTime: null,
      dueAt: snapshot.get('dueAt'),
    },
  }),
};
