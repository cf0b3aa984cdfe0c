import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getOfficerDepartmentId } from '../../../domain/users/user';
import AppButton from '../../components/AppButton';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import InlineNotice from '../../components/feedback/InlineNotice';
import UserText from '../../components/UserText';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createReplyTemplatesSource,
  saveReplyTemplate,
} from '../../services/officerToolService';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';

interface ReplyTemplatePickerProps {
  text: string;
  onChangeText(text: string): void;
}

/** Appends a saved template to the reply, or saves the reply as a template. */
export default function ReplyTemplatePicker({
  text,
  onChangeText,
}: ReplyTemplatePickerProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const departmentId = getOfficerDepartmentId(useSignedInUser());
  const templates =
    useRemoteValue(createReplyTemplatesSource(firebase, departmentId)).value ??
    [];
  const [errorText, setErrorText] = useState<string | null>(null);
  const trimmedText = text.trim();
  const isNewText =
    trimmedText !== '' &&
    templates.every(template => template.text !== trimmedText);
  const saveTemplateAction = useServerAction(async () => {
    setErrorText(null);
    await saveReplyTemplate(firebase, { text });
  }, setErrorText);

  return (
    <Column gap="sm">
      {isNewText && (
        <AppButton
          variant="link"
          icon="bookmark-outline"
          label={t('officer.saveTemplate')}
          isPending={saveTemplateAction.isPending}
          onPress={saveTemplateAction.execute}
        />
      )}
      {errorText !== null && <InlineNotice tone="danger" text={errorText} />}
      {templates.length > 0 && (
        <AppText variant="caption">{t('officer.templates')}</AppText>
      )}
      {templates.map(template => (
        <AppPressable
          key={template.id}
          onPress={() =>
            onChangeText(`${trimmedText}\n${template.text}`.trim())
          }
          style={styles.template}
        >
          <UserText variant="secondary" numberOfLines={2}>
            {template.text}
          </UserText>
        </AppPressable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  template: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
});
