import { useProfileLanguageSync } from '../hooks/useProfileLanguageSync';
import { useSignInCompletion } from './useSignInCompletion';
import { useSubmissionMessages } from './useSubmissionMessages';

/** Work that follows the session rather than one screen. It mounts when navigation is ready. */
export default function SessionEffects(): null {
  useSignInCompletion();
  useProfileLanguageSync();
  useSubmissionMessages();
  return null;
}
