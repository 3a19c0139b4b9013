import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/display/Icon';
import { CardFrameArt } from '@/components/rewards/CardFrameArt';
import { RingArt } from '@/components/routine/RingArt';
import { CARD_FRAME_COLORS, RING_SKINS } from '@/constants/cosmetics';
import { palette, radius } from '@/constants/theme';
import type { Collectible } from '@/domain/rewards/collectibles';

const FULL_RING = { hygiene: 1, physical: 1, mental: 1 };
const RING_SIZE = 96;
/** The frame is drawn at this size and scaled down, so that its ornaments keep their proportions. */
const CARD = { width: 144, height: 180, scale: 2 / 3 };

export function CollectiblePreview({ collectible }: { collectible: Collectible }): ReactNode {
  if (collectible.kind === 'ringSkin') {
    const skin = RING_SKINS[collectible.id];
    return (
      <View>
        <RingArt skin={skin} fractions={FULL_RING} size={RING_SIZE} />
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Icon name="sparkle" size={18} color={skin.gradients.hygiene[0]} />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.centered, styles.cardSlot]}>
      <View style={[styles.centered, styles.card]}>
        <Icon name="moon" size={40} color={CARD_FRAME_COLORS[collectible.id]} />
        <CardFrameArt frameId={collectible.id} width={CARD.width} height={CARD.height} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  cardSlot: { width: CARD.width * CARD.scale, height: CARD.height * CARD.scale },
  card: {
    width: CARD.width,
    height: CARD.height,
    borderRadius: radius.xxl,
    backgroundColor: palette.inset,
    transform: [{ scale: CARD.scale }],
  },
});
