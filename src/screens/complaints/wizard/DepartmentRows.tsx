import type { ReactNode } from 'react';
import {
  listActiveCategories,
  type Category,
  type Department,
} from '../../../../domain/catalogue/catalogue';
import { getLocalisedName } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import { DEPARTMENT_APPEARANCE } from '../../../components/departmentAppearance';
import ListRow from '../../../components/ListRow';
import { useLocale } from '../../../i18n/useLocale';

const EXAMPLE_CATEGORY_COUNT = 3;

interface DepartmentRowsProps {
  departments: Department[];
  categories: Category[];
  onSelect(departmentId: string): void;
}

export default function DepartmentRows({
  departments,
  categories,
  onSelect,
}: DepartmentRowsProps): ReactNode {
  const { t, language } = useLocale();

  function formatExamples(departmentId: string): string {
    return listActiveCategories(categories, departmentId)
      .filter(({ isFallback }) => !isFallback)
      .slice(0, EXAMPLE_CATEGORY_COUNT)
      .map(category => getLocalisedName(category, language))
      .join(' · ');
  }

  return (
    <Column>
      <AppText role="heading" variant="label" color="textSecondary">
        {t('wizard.departmentHeading')}
      </AppText>
      {departments.map(department => (
        <ListRow
          key={department.id}
          {...DEPARTMENT_APPEARANCE[department.icon]}
          title={getLocalisedName(department, language)}
          subtitle={formatExamples(department.id)}
          onPress={() => onSelect(department.id)}
        />
      ))}
    </Column>
  );
}
