import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { AppText } from './AppText';

/** Renders an account's section, whose only markup is line breaks between paragraphs and `*emphasis*`. */
export function MarkdownText({ markdown }: { markdown: string }): ReactElement {
  return (
    <View style={styles.paragraphs}>
      {markdown.split(/\n+/).map(paragraph => (
        <AppText key={paragraph}>
          {paragraph.split('*').map((span, index) =>
            index % 2 === 0 ? (
              span
            ) : (
              <Text key={index} style={styles.emphasis}>
                {span}
              </Text>
            ),
          )}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.md },
  emphasis: { fontFamily: FONTS.italic },
});
