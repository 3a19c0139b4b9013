import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { palette, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Column, Row } from '../layout/Stack';

interface PageHeadingProps {
  title: string;
  subtitle?: string;
  isCentered?: boolean;
}

export function PageHeading({ title, subtitle, isCentered }: PageHeadingProps): ReactNode {
  return (
    <Column gap={space.xs} style={styles.page}>
      <AppText variant="title" role="heading" isCentered={isCentered}>
        {title}
      </AppText>
      {subtitle && (
        <AppText color={palette.textSecondary} isCentered={isCentered}>
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}

interface SectionHeadingProps {
  title: string;
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps): ReactNode {
  return (
    <Row isSpread style={styles.section}>
      <AppText variant="headline" role="heading">
        {title}
      </AppText>
      {detail && (
        <AppText variant="detail" color={palette.textSecondary}>
          {detail}
        </AppText>
      )}
    </Row>
  );
}

/** Small print below a card. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText variant="caption" color={palette.textMuted} style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  page: { marginVertical: space.xs },
  section: { marginTop: space.sm },
  footnote: { paddingHorizontal: space.xs },
});
