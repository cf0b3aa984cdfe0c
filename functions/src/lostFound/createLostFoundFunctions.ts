import {
  createLostFoundPostContract,
  deleteLostFoundPostContract,
  resolveLostFoundPostContract,
  sendLostFoundMessageContract,
  setLostFoundPostHiddenContract,
  startLostFoundThreadContract,
  updateLostFoundPostContract,
} from '../../../domain/lostFound/contracts';
import { createCallable } from '../runtime/createCallable';
import { createScheduledJob } from '../runtime/createScheduledJob';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { createLostFoundPost } from './createLostFoundPost';
import { deleteLostFoundPost } from './deleteLostFoundPost';
import { expireLostFoundPosts } from './expireLostFoundPosts';
import { resolveLostFoundPost } from './resolveLostFoundPost';
import { sendLostFoundMessage } from './sendLostFoundMessage';
import { setLostFoundPostHidden } from './setLostFoundPostHidden';
import { startLostFoundThread } from './startLostFoundThread';
import { updateLostFoundPost } from './updateLostFoundPost';

export function createLostFoundFunctions(dependencies: ServerDependencies) {
  return {
    createLostFoundPost: createCallable(
      dependencies,
      createLostFoundPostContract,
      createLostFoundPost,
    ),
    updateLostFoundPost: createCallable(
      dependencies,
      updateLostFoundPostContract,
      updateLostFoundPost,
    ),
    resolveLostFoundPost: createCallable(
      dependencies,
      resolveLostFoundPostContract,
      resolveLostFoundPost,
    ),
    deleteLostFoundPost: createCallable(
      dependencies,
      deleteLostFoundPostContract,
      deleteLostFoundPost,
    ),
    setLostFoundPostHidden: createCallable(
      dependencies,
      setLostFoundPostHiddenContract,
      setLostFoundPostHidden,
    ),
    startLostFoundThread: createCallable(
      dependencies,
      startLostFoundThreadContract,
      startLostFoundThread,
    ),
    sendLostFoundMessage: createCallable(
      dependencies,
      sendLostFoundMessageContract,
      sendLostFoundMessage,
    ),
    expireLostFoundPosts: createScheduledJob(
      dependencies,
      'every 60 minutes',
      expireLostFoundPosts,
    ),
  };
}
