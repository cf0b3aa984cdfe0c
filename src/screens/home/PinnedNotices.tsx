import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import AppButton from '../../components/AppButton';
import Column from '../../components/Column';
import { useLocale } from '../../i18n/useLocale';
import { HOME_NOTICE_COUNT } from '../../services/serviceNoticeService';
import NoticeStrip from '../announcements/NoticeStrip';
import { useHomeNotices } from './useHomeNotices';

export default function PinnedNotices(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const notices = useHomeNotices();
  if (notices.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      {notices.map(notice => (
        <NoticeStrip key={notice.id} item={notice} />
      ))}
      {notices.length === HOME_NOTICE_COUNT && (
        <AppButton
          variant="link"
          label={t('announcements.allPinned')}
          onPress={() => navigation.navigate('PinnedNoticeList')}
        />
      )}
    </Column>
  );
}
