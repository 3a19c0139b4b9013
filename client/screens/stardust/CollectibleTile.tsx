import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { playHaptic } from '@/components/controls/haptics';
import { AppText } from '@/components/display/AppText';
import { Badge } from '@/components/display/Badge';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { Column, Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, sizes, space } from '@/constants/theme';
import type { Collectible } from '@/domain/rewards/collectibles';
import { isCollectibleOwned } from '@/domain/rewards/rewardIndex';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useEquipment } from '@/hooks/useEquipment';
import { useRewardTotals } from '@/hooks/useRewards';
import { forgeAndEquip } from '@/stores/rewards/collectibles';
import { rewardIndexDocument } from '@/stores/rewards/rewardDocuments';

import { CollectiblePreview } from './CollectiblePreview';

export function CollectibleTile({ collectible }: { collectible: Collectible }): ReactNode {
  const { id, kind, name, cost } = collectible;
  const isOwned = isCollectibleOwned(useDocument(rewardIndexDocument), collectible);
  const isEquipped = useEquipment()[kind] === id;
  const shortfall = cost - useRewardTotals().stardust;
  const [isConfirming, setIsConfirming] = useState(false);
  const equipping = useAction(forgeAndEquip, { failureNotice: `${name} couldn’t be equipped.` });

  function renderControl(): ReactNode {
    if (isEquipped) {
      return (
        <Row accessible aria-label={`${name} is equipped`} style={styles.status}>
          <Badge icon="check" label="Equipped" color={palette.action} />
        </Row>
      );
    }
    if (isOwned) {
      return (
        <ActionButton
          label="Equip"
          accessibilityLabel={`Equip ${name}`}
          variant="secondary"
          isCompact
          onPress={() => equipping.run(collectible)}
        />
      );
    }
    return (
      <ActionButton
        label={`Forge · ${cost}`}
        accessibilityLabel={`Forge ${name} for ${cost} Stardust`}
        icon="sparkle"
        isCompact
        isDisabled={shortfall > 0}
        onPress={() => setIsConfirming(true)}
      />
    );
  }

  return (
    <Surface style={[styles.tile, isEquipped && styles.equipped]}>
      <CollectiblePreview collectible={collectible} />
      <Column gap={0} isCentered style={styles.text}>
        <AppText variant="bodyBold" isCentered>
          {name}
        </AppText>
        {!isOwned && shortfall > 0 && (
          <AppText variant="caption" color={palette.textSecondary}>
            {shortfall} more to go
          </AppText>
        )}
      </Column>
      {renderControl()}
      {isConfirming && (
        <ForgeSheet collectible={collectible} onClose={() => setIsConfirming(false)} />
      )}
    </Surface>
  );
}

interface ForgeSheetProps {
  collectible: Collectible;
  onClose: () => void;
}

function ForgeSheet({ collectible, onClose }: ForgeSheetProps): ReactNode {
  const [balance] = useState(useRewardTotals().stardust);
  const forging = useAction(forgeAndEquip, {
    onSuccess: () => {
      playHaptic('success');
      onClose();
    },
  });
  return (
    <Sheet
      title={`Forge ${collectible.name}?`}
      onClose={onClose}
      footer={
        <SubmitButton
          label="Forge and equip"
          action={forging}
          onPress={() => forging.run(collectible)}
        />
      }
    >
      <Column isCentered gap={space.lg}>
        <CollectiblePreview collectible={collectible} />
        <AppText color={palette.textSecondary} isCentered>
          It costs {collectible.cost} Stardust and is yours to keep. You’ll have{' '}
          {balance - collectible.cost} left.
        </AppText>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48%', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  equipped: { borderColor: palette.action },
  text: { flexGrow: 1 },
  status: { minHeight: sizes.touchTarget },
});
