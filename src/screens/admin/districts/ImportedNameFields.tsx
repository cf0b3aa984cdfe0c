import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import AppButton from '../../../components/AppButton';
import Column from '../../../components/Column';
import BottomSheet from '../../../components/dialogs/BottomSheet';
import TextField from '../../../components/form/TextField';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import UserText from '../../../components/UserText';
import { useLocale } from '../../../i18n/useLocale';
import { formatAreaName } from '../boundaries/formatAreaName';
import DistrictMap from './DistrictMap';
import type {
  DistrictImportForm,
  ImportedBoundary,
} from './useDistrictImportForm';

/** 400 text inputs at once would stall a slow phone. */
const PAGE_SIZE = 20;

interface ImportedNameFieldsProps {
  form: DistrictImportForm;
  boundaries: ImportedBoundary[];
}

export default function ImportedNameFields({
  form: { control },
  boundaries,
}: ImportedNameFieldsProps): ReactNode {
  const { t, language } = useLocale();
  const { errors } = useFormState({ control });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [previewed, setPreviewed] = useState<ImportedBoundary[]>([]);
  const firstErrorIndex = boundaries.findIndex(
    (_, index) => errors.rows?.[index],
  );
  if (firstErrorIndex >= visibleCount) {
    setVisibleCount(firstErrorIndex + 1);
  }

  function renderRow(boundary: ImportedBoundary, index: number): ReactNode {
    const name = formatAreaName(boundary.area, language, t);
    return (
      <Column key={index}>
        <Row>
          <Column isFlexible>
            <UserText role="heading" variant="title">
              {name}
            </UserText>
          </Column>
          <IconButton
            icon="map-outline"
            label={t('districts.showOnMap', { name })}
            onPress={() => setPreviewed([boundary])}
          />
        </Row>
        <TwoColumnGrid>
          <TextField
            control={control}
            name={`rows.${index}.nameAr`}
            label={t('common.nameAr')}
            returnKeyType="done"
          />
          <TextField
            control={control}
            name={`rows.${index}.nameEn`}
            label={t('common.nameEn')}
            isLeftToRight
            returnKeyType="done"
          />
        </TwoColumnGrid>
      </Column>
    );
  }

  return (
    <>
      {boundaries.slice(0, visibleCount).map(renderRow)}
      {boundaries.length > visibleCount && (
        <AppButton
          variant="link"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {previewed.length > 0 && (
        <BottomSheet
          title={formatAreaName(previewed[0].area, language, t)}
          onClose={() => setPreviewed([])}
        >
          <DistrictMap boundaries={previewed} />
        </BottomSheet>
      )}
    </>
  );
}
