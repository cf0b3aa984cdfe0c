import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { listActiveCategories } from '../../../../domain/catalogue/catalogue';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import ListRow from '../../../components/ListRow';
import {
  isServiceOpen,
  useCatalogueNames,
  type Governorate,
} from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import type { StaffingByDepartmentId } from '../../../services/overviewService';

interface SetupChecklistProps {
  governorate: Governorate;
  staffing: StaffingByDepartmentId;
}

export default function SetupChecklist({
  governorate,
  staffing,
}: SetupChecklistProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { getDepartmentName } = useCatalogueNames();
  const departmentIds = governorate.departments
    .filter(({ active }) => active)
    .map(({ id }) => id);

  const tasks: { key: string; title: string; onPress(): void }[] = [];
  if (!governorate.settings) {
    tasks.push({
      key: 'settings',
      title: t('admin.missingSettings'),
      onPress: () => navigation.navigate('Settings'),
    });
  } else if (governorate.settings.retentionMonths === null) {
    tasks.push({
      key: 'retention',
      title: t('personalData.retentionTask'),
      onPress: () => navigation.navigate('Retention'),
    });
  }
  if (departmentIds.length === 0) {
    tasks.push({
      key: 'department',
      title: t('admin.missingDepartment'),
      onPress: () => navigation.navigate('DepartmentForm', {}),
    });
  }
  for (const departmentId of departmentIds) {
    const department = getDepartmentName(departmentId);
    if (
      listActiveCategories(governorate.categories, departmentId).length === 0
    ) {
      tasks.push({
        key: `category-${departmentId}`,
        title: t('admin.missingCategory', { department }),
        onPress: () => navigation.navigate('CategoryForm', { departmentId }),
      });
    }
    if (staffing[departmentId] === 'unstaffed') {
      tasks.push({
        key: `officer-${departmentId}`,
        title: t('admin.missingOfficer', { department }),
        onPress: () => navigation.navigate('StaffForm', { departmentId }),
      });
    }
  }

  return (
    tasks.length > 0 && (
      <Card>
        <AppText role="heading" variant="screenTitle">
          {t('admin.checklist')}
        </AppText>
        {!isServiceOpen(governorate) && (
          <AppText variant="secondary">{t('admin.notOpenNotice')}</AppText>
        )}
        <Column>
          {tasks.map(({ key, title, onPress }) => (
            <ListRow
              key={key}
              icon="alert-circle-outline"
              title={title}
              onPress={onPress}
            />
          ))}
        </Column>
      </Card>
    )
  );
}
