export interface ModerationState {
  hidden: boolean;
  moderationReason: string | null;
}

/** A second admin's different reason for hiding is a change, so that it is stored and audited. */
export function isModerationChange(
  current: ModerationState,
  { hidden, moderationReason }: ModerationState,
): boolean {
  return (
    current.hidden !== hidden ||
    (hidden && current.moderationReason !== moderationReason)
  );
}
