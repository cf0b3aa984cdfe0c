import {
  deleteAnnouncementContract,
  publishAnnouncementContract,
  updateAnnouncementContract,
} from '../../../domain/announcements/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { deleteAnnouncement } from './deleteAnnouncement';
import { publishAnnouncement } from './publishAnnouncement';
import { updateAnnouncement } from './updateAnnouncement';

export function createAnnouncementFunctions(dependencies: ServerDependencies) {
  return {
    publishAnnouncement: createCallable(
      dependencies,
      publishAnnouncementContract,
      publishAnnouncement,
    ),
    updateAnnouncement: createCallable(
      dependencies,
      updateAnnouncementContract,
      updateAnnouncement,
    ),
    deleteAnnouncement: createCallable(
      dependencies,
      deleteAnnouncementContract,
      deleteAnnouncement,
    ),
  };
}
