import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  countReports,
  type ModerationCase,
} from '../../../../domain/moderation/moderationCase';
import AppText from '../../../components/AppText';
import ListThumbnail from '../../../components/attachments/ListThumbnail';
import CompactRow, {
  COMPACT_THUMBNAIL_SIZE,
} from '../../../components/list/CompactRow';
import type { ListItemProps } from '../../../components/list/PagedList';
import MetadataItem from '../../../components/MetadataItem';
import { formatElapsedTime } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';

export default function CaseRow({
  item: moderationCase,
}: ListItemProps<ModerationCase>): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id, targetType, status, versions, photos, actions, openedAt } =
    moderationCase;
  const version = versions.at(-1);
  const photo = photos.find(candidate => candidate.id === version?.photoIds[0]);
  const lastActionKind = actions.at(-1)?.kind ?? 'dismissed';
  return (
    <CompactRow
      title={
        version?.title ?? version?.text ?? t('moderation.case.erasedTitle')
      }
      marks={
        photo && <ListThumbnail photo={photo} size={COMPACT_THUMBNAIL_SIZE} />
      }
      onPress={() => navigation.navigate('ModerationCase', { caseId: id })}
    >
      <AppText variant="secondary">
        {`${t(`moderation.case.targetType.${targetType}`)} · ${formatElapsedTime(openedAt, t)}`}
      </AppText>
      {status === 'open' ? (
        <MetadataItem
          icon="flag"
          color="danger"
          text={t('moderation.case.reportCount', {
            count: countReports(moderationCase),
          })}
        />
      ) : (
        <MetadataItem
          icon="checkmark-circle-outline"
          text={t(`moderation.case.action.${lastActionKind}`)}
        />
      )}
    </CompactRow>
  );
}
