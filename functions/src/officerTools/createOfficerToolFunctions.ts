import {
  addInternalNoteContract,
  deleteReplyTemplateContract,
  exportComplaintsContract,
  saveReplyTemplateContract,
} from '../../../domain/officerTools/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { addInternalNote } from './addInternalNote';
import { exportComplaints } from './exportComplaints';
import { deleteReplyTemplate, saveReplyTemplate } from './replyTemplates';

export function createOfficerToolFunctions(dependencies: ServerDependencies) {
  return {
    addInternalNote: createCallable(
      dependencies,
      addInternalNoteContract,
      addInternalNote,
    ),
    saveReplyTemplate: createCallable(
      dependencies,
      saveReplyTemplateContract,
      saveReplyTemplate,
    ),
    deleteReplyTemplate: createCallable(
      dependencies,
      deleteReplyTemplateContract,
      deleteReplyTemplate,
    ),
    exportComplaints: createCallable(
      dependencies,
      exportComplaintsContract,
      exportComplaints,
    ),
  };
}
