import { useMemo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { isolateLeftToRight, isolateNumbers } from '../../../domain/text/bidi';
import { preventRefNoLineBreaks } from '../../../domain/text/lineBreaks';
import { splitTextAtLinks, type TextSegment } from '../../../domain/text/links';
import { convertToLatinDigits } from '../../../domain/text/normalisation';
import { ignoreSecondTap } from '../../components/ignoreSecondTap';
import UserText from '../../components/UserText';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { colors } from '../../theme/colors';

interface AnnouncementBodyProps {
  body: string;
}

/** An announcement's text, in which phone numbers, web addresses and email addresses are links. */
export default function AnnouncementBody({
  body,
}: AnnouncementBodyProps): ReactNode {
  const { settings } = useGovernorate();
  const openUrl = useOpenUrl();
  const segments = useMemo(
    () => settings && splitTextAtLinks(body, settings),
    [body, settings],
  );

  function renderSegment({ text, url }: TextSegment, index: number): ReactNode {
    if (url === null) {
      return preventRefNoLineBreaks(isolateNumbers(text));
    }
    return (
      <Text
        key={index}
        role="link"
        onPress={ignoreSecondTap(() => openUrl(url))}
        style={styles.link}
      >
        {isolateLeftToRight(convertToLatinDigits(text))}
      </Text>
    );
  }

  return (
    <UserText selectable style={styles.body}>
      {segments?.map(renderSegment) ?? body}
    </UserText>
  );
}

const styles = StyleSheet.create({
  body: { lineHeight: 26 },
  link: { color: colors.primaryText, textDecorationLine: 'underline' },
});
