import { collection, orderBy, query, where } from 'firebase/firestore';
import {
  addInternalNoteContract,
  deleteReplyTemplateContract,
  exportComplaintsContract,
  saveReplyTemplateContract,
} from '../../domain/officerTools/contracts';
import {
  internalNoteSchema,
  replyTemplateSchema,
  type InternalNote,
  type ReplyTemplate,
} from '../../domain/officerTools/officerTools';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createListSource, type ListSource } from './sources/listSource';
import { createQuerySource, type ValueSource } from './sources/valueSource';

export const addInternalNote = createCallableClient(addInternalNoteContract);
export const saveReplyTemplate = createCallableClient(
  saveReplyTemplateContract,
);
export const deleteReplyTemplate = createCallableClient(
  deleteReplyTemplateContract,
);
export const exportComplaints = createCallableClient(exportComplaintsContract);

/** Newest first. */
export function createInternalNoteListSource(
  { firestore }: FirebaseClients,
  complaintId: string,
): ListSource<InternalNote> {
  return createListSource(
    `internalNotes/${complaintId}`,
    internalNoteSchema,
    query(
      collection(firestore, 'complaints', complaintId, 'internalNotes'),
      orderBy('createdAt', 'desc'),
    ),
  );
}

export function createReplyTemplatesSource(
  { firestore }: FirebaseClients,
  departmentId: string,
): ValueSource<ReplyTemplate[]> {
  return createQuerySource(
    `replyTemplates/${departmentId}`,
    replyTemplateSchema,
    query(
      collection(firestore, 'replyTemplates'),
      where('departmentId', '==', departmentId),
    ),
  );
}
