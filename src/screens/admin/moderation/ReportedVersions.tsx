import type { ReactNode } from 'react';
import type { ModerationCase } from '../../../../domain/moderation/moderationCase';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Panel from '../../../components/Panel';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import ContentPreview from './ContentPreview';

interface ReportedVersionsProps {
  moderationCase: ModerationCase;
}

export default function ReportedVersions({
  moderationCase: { versions, photos },
}: ReportedVersionsProps): ReactNode {
  const { t, language } = useLocale();
  return (
    <Column gap="sm" testID="reportedVersions">
      <AppText variant="label" role="heading">
        {t('moderation.case.asReported')}
      </AppText>
      {versions.length === 0 && (
        <AppText variant="secondary">
          {t('moderation.case.erasedContent')}
        </AppText>
      )}
      {[...versions].reverse().map(({ title, text, photoIds, reportedAt }) => (
        <Panel key={reportedAt.getTime()} color="primarySurface">
          <AppText variant="caption" color="primaryText">
            {formatInstant(reportedAt, 'dateTime', language)}
          </AppText>
          <ContentPreview
            title={title}
            text={text}
            photos={photos.filter(({ id }) => photoIds.includes(id))}
          />
          {text === null && (
            <AppText variant="secondary">
              {t('moderation.case.titleOnly')}
            </AppText>
          )}
        </Panel>
      ))}
    </Column>
  );
}
