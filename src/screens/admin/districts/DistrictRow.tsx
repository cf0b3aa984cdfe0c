import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { District } from '../../../../domain/districts/district';
import { getLocalisedName } from '../../../../domain/language';
import AppIcon from '../../../components/AppIcon';
import CompactRow from '../../../components/list/CompactRow';
import type { ListItemProps } from '../../../components/list/PagedList';
import UserText from '../../../components/UserText';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocale } from '../../../i18n/useLocale';

export default function DistrictRow({
  item: district,
}: ListItemProps<District>): ReactNode {
  const { language } = useLocale();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <CompactRow
      title={getLocalisedName(district, language)}
      marks={
        !isLargeText && <AppIcon name="chevron-forward" color="textMuted" />
      }
      onPress={() =>
        navigation.navigate('DistrictForm', { districtId: district.id })
      }
    >
      <UserText variant="secondary" numberOfLines={1}>
        {getLocalisedName(district, language === 'ar' ? 'en' : 'ar')}
      </UserText>
    </CompactRow>
  );
}
