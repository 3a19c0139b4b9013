import type { ReactNode } from 'react';

import { palette } from '@/constants/theme';
import { REWARD_AMOUNTS } from '@/domain/rewards/rewards';
import type { Quest, QuestKind } from '@/domain/routine/quests';

import { QUEST_STYLES } from './routineText';
import { AppText } from '../display/AppText';
import { CheckMark } from '../display/CheckMark';
import { SectionHeading } from '../display/Headings';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';

const REWARD_TEXT = `${REWARD_AMOUNTS.quest.xp} XP · ${REWARD_AMOUNTS.quest.stardust} Stardust`;

interface QuestListProps {
  quests: Quest[];
  /** Called for an unfinished quest. */
  onOpen: (kind: QuestKind) => void;
}

export function QuestList({ quests, onOpen }: QuestListProps): ReactNode {
  const doneCount = quests.filter(({ progress, target }) => progress === target).length;
  return (
    <>
      <SectionHeading title="Today’s quests" detail={`${doneCount} of ${quests.length}`} />
      <RowGroup>
        {quests.map(({ kind, progress, target }) => {
          const rowProps = { ...QUEST_STYLES[kind], subtitle: REWARD_TEXT };
          return progress === target ? (
            <ListRow key={kind} {...rowProps} accessory={<CheckMark />} accessoryLabel="done" />
          ) : (
            <ListRow
              key={kind}
              {...rowProps}
              accessory={
                <AppText variant="detail" color={palette.textSecondary}>
                  {progress}/{target}
                </AppText>
              }
              accessoryLabel={`${progress} of ${target}`}
              onPress={() => onOpen(kind)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
