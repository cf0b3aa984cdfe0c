import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import RemoteContent from '../../../components/feedback/RemoteContent';
import AccountSuspensionNotice from '../../../components/moderation/AccountSuspensionNotice';
import SuspendAuthorButton from '../../../components/moderation/SuspendAuthorButton';
import SectionHeading from '../../../components/SectionHeading';
import { useAccountDescription } from '../../../hooks/useAccountDescription';
import { useRemoteValue } from '../../../hooks/useRemoteValue';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createAuthorCasesSource,
  MAX_AUTHOR_CASE_COUNT,
} from '../../../services/moderationService';
import { createUserSource } from '../../../services/userService';
import { spacing } from '../../../theme/metrics';
import CaseRow from './CaseRow';

interface CaseAuthorProps {
  authorId: string;
  caseId: string;
  reportCount: number;
}

export default function CaseAuthor({
  authorId,
  caseId,
  reportCount,
}: CaseAuthorProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { formatAccountWithRole } = useAccountDescription();
  const remoteAuthor = useRemoteValue(createUserSource(firebase, authorId));
  const remoteCases = useRemoteValue(
    createAuthorCasesSource(firebase, authorId),
  );
  return (
    <>
      <RemoteContent remoteValue={remoteAuthor}>
        {author => (
          <AppText>
            {author.deleted
              ? t('common.deletedUser')
              : formatAccountWithRole(author)}
          </AppText>
        )}
      </RemoteContent>
      <AccountSuspensionNotice userId={authorId} caseId={caseId} />
      <SuspendAuthorButton
        userId={authorId}
        contentId={caseId}
        reportCount={reportCount}
      />
      <SectionHeading title={t('moderation.case.otherCases')} />
      <RemoteContent remoteValue={remoteCases}>
        {cases => {
          const otherCases = cases.filter(({ id }) => id !== caseId);
          return otherCases.length === 0 ? (
            <AppText variant="secondary">
              {t('moderation.case.noOtherCases')}
            </AppText>
          ) : (
            <View style={styles.rows}>
              {otherCases.map(otherCase => (
                <CaseRow key={otherCase.id} item={otherCase} />
              ))}
            </View>
          );
        }}
      </RemoteContent>
      {remoteCases.value?.length === MAX_AUTHOR_CASE_COUNT && (
        <AppText variant="secondary">
          {t('moderation.case.newestCasesOnly')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
