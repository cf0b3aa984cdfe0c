import type { ReactNode } from 'react';
import { ABUSE_CATEGORIES } from '../../../../domain/moderation/abuseReport';
import {
  countReports,
  type ModerationCase,
} from '../../../../domain/moderation/moderationCase';
import {
  extractContent,
  isSameContent,
} from '../../../../domain/moderation/reportedContent';
import AppText from '../../../components/AppText';
import ScrollContent from '../../../components/layout/ScrollContent';
import HiddenNotice from '../../../components/moderation/HiddenNotice';
import Row from '../../../components/Row';
import SectionHeading from '../../../components/SectionHeading';
import StatusChip from '../../../components/StatusChip';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useOpenTarget } from '../../../hooks/useOpenTarget';
import type { RemoteValue } from '../../../hooks/useRemoteValue';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { CaseItem } from '../../../services/moderationService';
import CaseAuthor from './CaseAuthor';
import CaseHistory from './CaseHistory';
import CurrentVersion from './CurrentVersion';
import ReportedVersions from './ReportedVersions';

interface CaseDetailsProps {
  moderationCase: ModerationCase;
  remoteItem: RemoteValue<CaseItem | null>;
}

export default function CaseDetails({
  moderationCase,
  remoteItem,
}: CaseDetailsProps): ReactNode {
  const { t, language } = useLocale();
  const openTarget = useOpenTarget();
  const { id, targetType, status, authorId, actions, versions } =
    moderationCase;
  const counts = moderationCase.reportCountByCategory;
  const item = remoteItem.value;
  const openItemAction =
    item && targetType !== 'message'
      ? {
          label: t('moderation.case.openItem'),
          onPress: () => openTarget({ targetType, targetId: id }),
        }
      : undefined;

  function renderVersions(): ReactNode {
    const reportedVersions = (
      <ReportedVersions moderationCase={moderationCase} />
    );
    if (targetType === 'message') {
      return (
        <>
          {reportedVersions}
          <AppText variant="secondary">
            {t('moderation.case.messageHint')}
          </AppText>
        </>
      );
    }
    const currentVersionProps = { remoteItem, moderationCase };
    const isUnchanged =
      item &&
      versions.length === 1 &&
      isSameContent(versions[0], extractContent(item));
    return isUnchanged ? (
      <CurrentVersion
        {...currentVersionProps}
        heading={t('moderation.case.unchanged', {
          date: formatInstant(versions[0].reportedAt, 'date', language),
        })}
      />
    ) : (
      <TwoColumnGrid>
        {reportedVersions}
        <CurrentVersion
          {...currentVersionProps}
          heading={t('moderation.case.current')}
        />
      </TwoColumnGrid>
    );
  }

  return (
    <ScrollContent>
      <Row isWrapping>
        <StatusChip
          tone={status === 'open' ? 'info' : 'neutral'}
          label={t(`moderation.case.status.${status}`)}
        />
        {ABUSE_CATEGORIES.filter(category => category in counts).map(
          category => (
            <StatusChip
              key={category}
              tone="danger"
              icon="flag"
              label={`${t(`moderation.category.${category}`)} (${counts[category]})`}
            />
          ),
        )}
      </Row>
      <SectionHeading
        title={t(`moderation.case.targetType.${targetType}`)}
        action={openItemAction}
      />
      {renderVersions()}
      {item && <HiddenNotice content={item} />}
      {actions.length > 0 && (
        <>
          <SectionHeading title={t('moderation.case.history')} />
          <CaseHistory actions={actions} />
        </>
      )}
      <SectionHeading title={t('moderation.case.author')} />
      {authorId === null ? (
        <AppText>{t('moderation.case.noAuthor')}</AppText>
      ) : (
        <CaseAuthor
          authorId={authorId}
          caseId={id}
          reportCount={countReports(moderationCase)}
        />
      )}
    </ScrollContent>
  );
}
