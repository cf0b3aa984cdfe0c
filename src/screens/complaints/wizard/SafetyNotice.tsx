import type { ReactNode } from 'react';
import type { Category } from '../../../../domain/catalogue/catalogue';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppButton from '../../../components/AppButton';
import AppIcon from '../../../components/AppIcon';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import UserText from '../../../components/UserText';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useScreenReaderMessage } from '../../../hooks/useScreenReaderMessage';
import { useLocale } from '../../../i18n/useLocale';

interface SafetyNoticeProps {
  category: Category;
  /** Used when the category has no hotline. */
  emergencyPhone: string;
}

export default function SafetyNotice({
  category,
  emergencyPhone,
}: SafetyNoticeProps): ReactNode {
  const { t, language } = useLocale();
  const openUrl = useOpenUrl();
  const safetyText =
    language === 'ar' ? category.safetyTextAr : category.safetyTextEn;
  const phone = category.hotline ?? emergencyPhone;
  useScreenReaderMessage(safetyText);
  return (
    <Panel color="dangerSurface">
      <Row>
        <AppIcon name="warning" color="danger" />
        <Column isFlexible>
          <AppText role="heading" variant="title" color="danger">
            {t('wizard.safetyHeading')}
          </AppText>
        </Column>
      </Row>
      {safetyText ? (
        <UserText color="textPrimary">{safetyText}</UserText>
      ) : null}
      <AppButton
        variant="destructive"
        isCompact
        icon="call"
        label={t(category.hotline ? 'wizard.callHotline' : 'wizard.emergency', {
          phone: isolateLeftToRight(phone),
        })}
        onPress={() => openUrl(`tel:${phone}`)}
      />
    </Panel>
  );
}
