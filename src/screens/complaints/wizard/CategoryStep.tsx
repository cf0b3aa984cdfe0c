import type { ReactNode } from 'react';
import {
  listActiveCategories,
  listComplaintDepartments,
} from '../../../../domain/catalogue/catalogue';
import { getLocalisedName } from '../../../../domain/language';
import type { PublicSettings } from '../../../../domain/settings/settings';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import Column from '../../../components/Column';
import { DEPARTMENT_APPEARANCE } from '../../../components/departmentAppearance';
import ListRow from '../../../components/ListRow';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useLocale } from '../../../i18n/useLocale';
import type { WizardStepProps } from './useWizard';
import WizardStepLayout from './WizardStepLayout';

interface CategoryStepProps extends WizardStepProps {
  settings: PublicSettings;
}

export default function CategoryStep({
  wizard,
  settings,
}: CategoryStepProps): ReactNode {
  const { t, language } = useLocale();
  const governorate = useGovernorate();
  const openUrl = useOpenUrl();
  const { draft, changeDraft, goToNextStep } = wizard;
  const departments = listComplaintDepartments(
    governorate.departments,
    governorate.categories,
  );
  const selectedDepartment = departments.find(
    department => department.id === draft.departmentId,
  );
  const categories = selectedDepartment
    ? listActiveCategories(governorate.categories, selectedDepartment.id)
    : [];

  return (
    <WizardStepLayout
      wizard={wizard}
      heading={t(
        selectedDepartment
          ? 'wizard.categoryHeading'
          : 'wizard.departmentHeading',
      )}
      isNextDisabled={
        !categories.some(category => category.id === draft.categoryId)
      }
      onNext={goToNextStep}
    >
      {selectedDepartment ? (
        <Column>
          <ListRow
            {...DEPARTMENT_APPEARANCE[selectedDepartment.icon]}
            title={getLocalisedName(selectedDepartment, language)}
            subtitle={t('wizard.changeDepartment')}
            onPress={() =>
              changeDraft({ departmentId: null, categoryId: null })
            }
          />
          {categories.map(category => (
            <ListRow
              key={category.id}
              role="radio"
              title={getLocalisedName(category, language)}
              isChecked={category.id === draft.categoryId}
              onPress={() => goToNextStep({ categoryId: category.id })}
            />
          ))}
        </Column>
      ) : (
        <Column>
          {departments.map(department => (
            <ListRow
              key={department.id}
              {...DEPARTMENT_APPEARANCE[department.icon]}
              title={getLocalisedName(department, language)}
              onPress={() =>
                changeDraft({ departmentId: department.id, categoryId: null })
              }
            />
          ))}
        </Column>
      )}
      <AppButton
        variant="link"
        icon="call-outline"
        label={t('wizard.emergency', {
          phone: isolateLeftToRight(settings.emergencyPhone),
        })}
        onPress={() => openUrl(`tel:${settings.emergencyPhone}`)}
      />
    </WizardStepLayout>
  );
}
