import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { SectionHeading } from '@/components/display/Headings';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { describeHistoryEntry, describeRecord } from '@/domain/battles/battleText';
import { buildBattleView } from '@/domain/battles/battleView';
import { useEnvironment, useFormatter } from '@/hooks/useEnvironment';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { Battle } from '@shared/battles/battle';

import { OUTCOME_STYLES } from './battleStyle';

const PAGE_SIZE = 10;

/** The ended `battles` of the user `uid`. */
export function BattleHistory({ battles, uid }: { battles: Battle[]; uid: string }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useEnvironment((environment) => environment.now);
  const isCompact = useIsCompact();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      <SectionHeading title="Finished" detail={describeRecord(battles, uid)} />
      <RowGroup>
        {battles.slice(0, visibleCount).map((battle) => {
          const view = buildBattleView(battle, uid, [], now);
          const { title, subtitle, value } = describeHistoryEntry(view, formatter);
          return (
            view.outcome && (
              <ListRow
                key={battle.id}
                {...OUTCOME_STYLES[view.outcome]}
                title={title}
                subtitle={isCompact && value ? `${value} · ${subtitle}` : subtitle}
                value={isCompact ? undefined : value}
                onPress={() => navigation.navigate('Battle', { battleId: battle.id })}
              />
            )
          );
        })}
      </RowGroup>
      {visibleCount < battles.length && (
        <ActionButton
          label="Show more"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
