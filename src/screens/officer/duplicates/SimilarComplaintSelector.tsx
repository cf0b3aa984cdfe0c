import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Complaint } from '../../../../domain/complaints/complaint';
import { selectPrimary } from '../../../../domain/duplicates/groups';
import { getDistanceMetres } from '../../../../domain/geography/circle';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useFlashMessage } from '../../../hooks/useFlashMessage';
import { useSuspensionText } from '../../../hooks/useRestrictionText';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { linkDuplicateComplaints } from '../../../services/duplicateService';
import { spacing } from '../../../theme/metrics';
import GroupComplaintRow from './GroupComplaintRow';

const COLLAPSED_ROW_COUNT = 4;

interface SimilarComplaintSelectorProps {
  complaint: Complaint;
  /** Nearest first. */
  candidates: Complaint[];
}

export default function SimilarComplaintSelector({
  complaint,
  candidates,
}: SimilarComplaintSelectorProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const navigation = useNavigation();
  const showMessage = useFlashMessage();
  const suspensionText = useSuspensionText();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCandidates = isExpanded
    ? candidates
    : candidates.slice(0, COLLAPSED_ROW_COUNT);
  const selection = candidates.filter(({ id }) => selectedIds.includes(id));
  const isAllSelected = selection.length === candidates.length;
  const members = [complaint, ...selection];
  const primary = selectPrimary(members);
  const refNo = isolateLeftToRight(primary.refNo);

  const linkAction = useServerAction(async () => {
    await linkDuplicateComplaints(firebase, {
      primaryComplaintId: primary.id,
      complaintIds: members.map(({ id }) => id).filter(id => id !== primary.id),
    });
    setSelectedIds([]);
    showMessage('success', t('duplicates.linked', { refNo }));
  });

  function toggleCandidate({ id }: Complaint): void {
    setSelectedIds(ids =>
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );
  }

  return (
    <>
      <View style={styles.rows}>
        {visibleCandidates.map(candidate => (
          <GroupComplaintRow
            key={candidate.id}
            complaint={candidate}
            detailText={t('duplicates.distance', {
              metres: Math.round(getDistanceMetres(complaint, candidate)),
            })}
            isSelected={selectedIds.includes(candidate.id)}
            onPress={() => toggleCandidate(candidate)}
            actions={
              <IconButton
                icon="chevron-forward"
                color="textMuted"
                label={t('duplicates.open', { refNo: candidate.refNo })}
                onPress={() =>
                  navigation.navigate('StaffComplaint', {
                    complaintId: candidate.id,
                  })
                }
              />
            }
          />
        ))}
      </View>
      <Row isJustified isWrapping>
        <AppButton
          variant="link"
          label={t(
            isAllSelected
              ? 'duplicates.clearSelection'
              : 'duplicates.selectAll',
          )}
          onPress={() =>
            setSelectedIds(isAllSelected ? [] : candidates.map(({ id }) => id))
          }
        />
        {visibleCandidates.length < candidates.length && (
          <AppButton
            variant="link"
            label={t('duplicates.showAll', { total: candidates.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
      {selection.length > 0 && (
        <>
          <AppButton
            isCompact
            icon="link"
            label={t('duplicates.link', { count: selection.length })}
            isPending={linkAction.isPending}
            isDisabled={suspensionText !== null}
            onPress={linkAction.execute}
          />
          <AppText variant="secondary">
            {suspensionText ?? t('duplicates.linkEffect', { refNo })}
          </AppText>
        </>
      )}
    </>
  );
}

// The rows have their own padding, and span the card.
const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
