import {
  createLostFoundPostContract,
  deleteLostFoundPostContract,
  renewLostFoundPostContract,
  resolveLostFoundPostContract,
  sendLostFoundMessageContract,
  setLostFoundPostHiddenContract,
  startLostFoundThreadContract,
  updateLostFoundPostContract,
} from '../../../domain/lostFound/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { createLostFoundPost } from './createLostFoundPost';
import { deleteLostFoundPost } from './deleteLostFoundPost';
import { expireLostFoundPosts } from './expireLostFoundPosts';
import { renewLostFoundPost } from './renewLostFoundPost';
import { resolveLostFoundPost } from './resolveLostFoundPost';
import { sendLostFoundMessage } from './sendLostFoundMessage';
import { setLostFoundPostHidden } from './setLostFoundPostHidden';
import { startLostFoundThread } from './startLostFoundThread';
import { updateLostFoundPost } from './updateLostFoundPost';
import { listPostContentReads } from './validatePostContent';

export const lostFoundFeature: ServerFeature = {
  callables: [
    defineCallable(
      createLostFoundPostContract,
      createLostFoundPost,
      listPostContentReads,
    ),
    defineCallable(
      updateLostFoundPostContract,
      updateLostFoundPost,
      listPostContentReads,
    ),
    defineCallable(resolveLostFoundPostContract, resolveLostFoundPost),
    defineCallable(renewLostFoundPostContract, renewLostFoundPost),
    defineCallable(deleteLostFoundPostContract, deleteLostFoundPost),
    defineCallable(setLostFoundPostHiddenContract, setLostFoundPostHidden),
    defineCallable(startLostFoundThreadContract, startLostFoundThread),
    defineCallable(sendLostFoundMessageContract, sendLostFoundMessage),
  ],
  jobs: {
    expireLostFoundPosts: {
      schedule: 'every 60 minutes',
      runJob: expireLostFoundPosts,
    },
  },
};
