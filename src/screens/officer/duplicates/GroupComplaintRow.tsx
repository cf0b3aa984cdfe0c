import type { ReactNode } from 'react';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import CompactRow from '../../../components/list/CompactRow';
import MetadataItem from '../../../components/MetadataItem';
import { useLocale } from '../../../i18n/useLocale';
import { maxFontScales } from '../../../theme/typography';

interface GroupComplaintRowProps {
  complaint: Complaint;
  /** Follows the reference. */
  detailText: string;
  actions?: ReactNode;
  isSelected?: boolean;
  onPress(): void;
}

export default function GroupComplaintRow({
  complaint: { title, refNo, duplicateCount, hasUnansweredReply },
  detailText,
  ...rowProps
}: GroupComplaintRowProps): ReactNode {
  const { t } = useLocale();
  return (
    <CompactRow title={title} {...rowProps}>
      {/* A larger reference would break between the checkbox and the actions. */}
      <AppText variant="secondary" maxFontSizeMultiplier={maxFontScales.bar}>
        {`${isolateLeftToRight(refNo)} · ${detailText}`}
      </AppText>
      {duplicateCount > 0 && (
        <MetadataItem
          icon="copy-outline"
          color="primaryText"
          text={t('duplicates.duplicateCount', { count: duplicateCount })}
        />
      )}
      {hasUnansweredReply && (
        <MetadataItem
          icon="chatbubble-ellipses-outline"
          color="info"
          text={t('duplicates.awaitingAnswer')}
        />
      )}
    </CompactRow>
  );
}
