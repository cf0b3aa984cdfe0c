import type { AbuseReport } from './abuseReport';
import {
  countReports,
  type CaseAction,
  type ContentVersion,
  type ModerationCase,
} from './moderationCase';
import { isSameContent } from './reportedContent';

/** Bounds the document's size. Beyond it, a new version replaces the newest one. */
const MAX_VERSION_COUNT = 20;

const CLOSING_ACTION_KINDS: CaseAction['kind'][] = [
  'hidden',
  'photo_hidden',
  'suspended',
  'dismissed',
];

/** Returns a closed case that has not counted `report` yet. */
export function buildEmptyCase(
  { targetId, targetType, createdAt }: AbuseReport,
  authorId: string | null,
): ModerationCase {
  return {
    id: targetId,
    targetType,
    authorId,
    status: 'closed',
    versions: [],
    photos: [],
    reportCountByCategory: {},
    actions: [],
    createdAt,
    openedAt: createdAt,
    closedAt: createdAt,
  };
}

function addVersion(
  versions: ContentVersion[],
  version: ContentVersion,
): ContentVersion[] {
  if (versions.some(stored => isSameContent(stored, version))) {
    return versions;
  }
  return [...versions.slice(0, MAX_VERSION_COUNT - 1), version].sort(
    (first, second) => first.reportedAt.getTime() - second.reportedAt.getTime(),
  );
}

export function addReport(
  moderationCase: ModerationCase,
  category: AbuseReport['category'],
  version: ContentVersion | null,
): ModerationCase {
  const { versions, reportCountByCategory } = moderationCase;
  return {
    ...moderationCase,
    versions: version ? addVersion(versions, version) : versions,
    reportCountByCategory: {
      ...reportCountByCategory,
      [category]: (reportCountByCategory[category] ?? 0) + 1,
    },
  };
}

/** Whether a report of `reportedAt` still awaits a decision. */
export function isOpenSince(
  { status, openedAt }: ModerationCase,
  reportedAt: Date,
): boolean {
  return status === 'open' && openedAt <= reportedAt;
}

export function openCase(
  moderationCase: ModerationCase,
  reportedAt: Date,
): ModerationCase {
  return isOpenSince(moderationCase, reportedAt)
    ? moderationCase
    : {
        ...moderationCase,
        status: 'open',
        openedAt: reportedAt,
        closedAt: null,
      };
}

export function hasUnseenReports(
  moderationCase: ModerationCase,
  seenReportCount?: number | null,
): boolean {
  return countReports(moderationCase) > (seenReportCount ?? Infinity);
}

export function applyCaseAction(
  moderationCase: ModerationCase,
  action: CaseAction,
  seenReportCount?: number | null,
): ModerationCase {
  const { status, authorId, versions, actions } = moderationCase;
  const isClosing =
    status === 'open' &&
    CLOSING_ACTION_KINDS.includes(action.kind) &&
    !hasUnseenReports(moderationCase, seenReportCount);
  return {
    ...moderationCase,
    actions: [...actions, action],
    ...(isClosing && {
      status: 'closed',
      closedAt: action.createdAt,
      // The text of a deleted account is kept only as evidence for this decision.
      versions: authorId === null ? [] : versions,
    }),
  };
}
