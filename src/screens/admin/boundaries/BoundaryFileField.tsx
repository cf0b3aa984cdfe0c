import { useState, type ReactNode } from 'react';
import type { NamedArea } from '../../../../domain/geography/namedAreas';
import type { Simplification } from '../../../../domain/geography/simplifyGeometries';
import { isolateUserText } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import ModalButton from '../../../components/dialogs/ModalButton';
import InlineNotice from '../../../components/feedback/InlineNotice';
import FieldLayout from '../../../components/form/FieldLayout';
import PickerButton from '../../../components/form/PickerButton';
import ScrollIntoView from '../../../components/layout/ScrollIntoView';
import type { FocusRef } from '../../../components/layout/useFocusedFieldReveal';
import { useLocale } from '../../../i18n/useLocale';
import AreaPickerSheet from './AreaPickerSheet';
import ConflictingBoundary from './ConflictingBoundary';
import { formatAreaName } from './formatAreaName';
import PasteBoundarySheet from './PasteBoundarySheet';
import type { BoundaryFile } from './useBoundaryFile';

interface BoundaryFileFieldProps {
  file: BoundaryFile;
  /** The form's error for the value that the file fills. */
  errorText?: string;
  focusRef?: FocusRef;
  /** Another admin's boundary, which saving replaces. */
  conflictingGeoJson?: string;
}

export default function BoundaryFileField({
  file,
  errorText,
  focusRef,
  conflictingGeoJson,
}: BoundaryFileFieldProps): ReactNode {
  const { t, language } = useLocale();
  // Outlives the sheet, so that refused text can be corrected.
  const [pastedText, setPastedText] = useState('');
  const { applied, draft, isPending } = file;

  function describeAreas(
    selectedAreas: NamedArea[],
    areaCount: number,
  ): string {
    return selectedAreas.length === 1
      ? formatAreaName(selectedAreas[0], language, t)
      : t('boundaries.selectedOf', {
          selectedCount: selectedAreas.length,
          areaCount,
        });
  }

  function describeSimplification({
    originalPointCount,
    pointCount,
    deviationMetres,
  }: Simplification): string {
    return originalPointCount === pointCount && deviationMetres === 0
      ? t('boundaries.unchanged')
      : t('boundaries.simplified', {
          originalPointCount: originalPointCount.toLocaleString('en'),
          pointCount: pointCount.toLocaleString('en'),
          deviationMetres: deviationMetres.toLocaleString('en'),
        });
  }

  return (
    <>
      <ScrollIntoView isActive={file.errorText !== null}>
        <FieldLayout
          label={t('boundaries.boundary')}
          hint={t(isPending ? 'boundaries.reading' : 'boundaries.fileHint')}
          errorText={
            file.errorText ??
            errorText ??
            (conflictingGeoJson && t('editConflict.fieldChanged'))
          }
          focusRef={focusRef}
        >
          <ButtonRow>
            <AppButton
              variant="secondary"
              isCompact
              icon="document-outline"
              label={t('boundaries.chooseFile')}
              isPending={isPending}
              onPress={file.pickFile}
            />
            <ModalButton
              icon="clipboard-outline"
              label={t('boundaries.paste')}
              isDisabled={isPending}
            >
              {closeModal => (
                <PasteBoundarySheet
                  text={pastedText}
                  onChangeText={setPastedText}
                  onConfirm={file.readPastedText}
                  onClose={closeModal}
                />
              )}
            </ModalButton>
          </ButtonRow>
        </FieldLayout>
      </ScrollIntoView>
      {conflictingGeoJson ? (
        <ConflictingBoundary geoJson={conflictingGeoJson} />
      ) : null}
      {applied && !isPending && (
        <>
          <PickerButton
            icon="chevron-down"
            label={t('boundaries.areas')}
            hint={applied.fileName && isolateUserText(applied.fileName)}
            valueText={describeAreas(
              applied.selectedAreas,
              applied.areas.length,
            )}
            onPress={() => file.setDraft(applied)}
          />
          <InlineNotice text={describeSimplification(applied.simplification)} />
        </>
      )}
      {draft && (
        <AreaPickerSheet
          selection={draft}
          onChange={file.setDraft}
          onConfirm={file.applySelection}
          onClose={() => file.setDraft(null)}
        />
      )}
    </>
  );
}
