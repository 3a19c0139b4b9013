import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { BenefitList, type Benefit } from '@/components/display/BenefitList';
import { DuskScene } from '@/components/graphics/DuskScene';
import { Entrance } from '@/components/layout/Entrance';
import { useBottomInset } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { palette, space } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';

const BENEFITS: Benefit[] = [
  {
    icon: 'sunrise',
    color: palette.action,
    title: 'Know your night',
    description: 'No watch needed. It takes ten seconds.',
  },
  {
    icon: 'target',
    color: palette.success,
    title: 'Close your ring',
    description: 'Small evening habits that add up.',
  },
  {
    icon: 'lock',
    color: palette.coach,
    title: 'Private by default',
    description: 'Your nights are stored on your phone.',
  },
];

/** The height that the text and buttons need; the illustration takes the rest. */
const CONTENT_HEIGHT = 478;
const MIN_SCENE_HEIGHT = 150;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const sceneHeight = Math.max(useWindowDimensions().height - CONTENT_HEIGHT, MIN_SCENE_HEIGHT);
  const paddingBottom = useBottomInset();
  return (
    <View style={styles.screen}>
      <ScrollView bounces={false}>
        <DuskScene height={sceneHeight} groundColor={palette.background} />
        <Entrance style={styles.content}>
          <Column gap={0}>
            <AppText variant="hero" role="heading">
              Duskwell
            </AppText>
            <AppText color={palette.textSecondary}>Better nights, one evening at a time.</AppText>
          </Column>
          <BenefitList benefits={BENEFITS} />
        </Entrance>
      </ScrollView>
      <Column gap={space.xs} style={[styles.footer, { paddingBottom }]}>
        <ActionButton label="Get started" onPress={() => navigation.navigate('Setup')} />
        <ActionButton
          label="Restore a backup"
          variant="plain"
          onPress={() => navigation.navigate('Restore')}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
  content: { gap: space.xl, paddingHorizontal: space.xl, paddingBottom: space.md },
  footer: { paddingHorizontal: space.xl, paddingTop: space.md },
});
