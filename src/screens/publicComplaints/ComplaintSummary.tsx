import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Complaint } from '../../../domain/complaints/complaint';
import { isolateLeftToRight } from '../../../domain/text/bidi';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ComplaintStatusChip from '../../components/complaints/ComplaintStatusChip';
import { useDepartmentAppearance } from '../../components/departmentAppearance';
import IconTile from '../../components/IconTile';
import Panel from '../../components/Panel';
import Row from '../../components/Row';
import UserText from '../../components/UserText';
import { useCatalogueNames } from '../../hooks/useGovernorate';

interface ComplaintSummaryProps {
  complaint: Pick<
    Complaint,
    'status' | 'refNo' | 'title' | 'description' | 'departmentId' | 'categoryId'
  >;
}

/** The top of the public detail screen. */
export default function ComplaintSummary({
  complaint,
}: ComplaintSummaryProps): ReactNode {
  const { getDepartmentName, getCategoryName } = useCatalogueNames();
  const getAppearance = useDepartmentAppearance();
  return (
    <>
      <Column gap="xs" style={styles.heading}>
        <ComplaintStatusChip status={complaint.status} />
        <AppText variant="label" color="textSecondary" selectable>
          {isolateLeftToRight(complaint.refNo)}
        </AppText>
        <UserText role="heading" variant="headline" isCentered>
          {complaint.title}
        </UserText>
      </Column>
      <Panel color="background">
        <Row gap="md">
          <IconTile {...getAppearance(complaint.departmentId)} isRound />
          <Column isFlexible>
            <AppText variant="label">
              {getDepartmentName(complaint.departmentId)}
            </AppText>
            <AppText variant="secondary">
              {getCategoryName(complaint.categoryId)}
            </AppText>
          </Column>
        </Row>
      </Panel>
      <Panel color="primarySurface" hasAccentEdge>
        <UserText selectable>{complaint.description}</UserText>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center' } });
