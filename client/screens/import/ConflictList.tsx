import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { TextButton } from '@/components/controls/TextButton';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/display/AppText';
import { CheckMark } from '@/components/display/CheckMark';
import { SectionHeading } from '@/components/display/Headings';
import { RowGroup } from '@/components/layout/RowGroup';
import { Column } from '@/components/layout/Stack';
import { palette, space } from '@/constants/theme';
import { formatDuration } from '@/domain/format/duration';
import type { ImportConflict } from '@/domain/imports/importPlan';
import { getSleepMinutes, type Night } from '@/domain/nights/night';
import type { CalendarDate } from '@/domain/time/calendarDate';
import { useFormatter } from '@/hooks/useEnvironment';

const FIRST_PAGE_COUNT = 5;
const PAGE_COUNT = 20;

interface ConflictListProps {
  conflicts: ImportConflict[];
  confirmedDates: ReadonlySet<CalendarDate>;
  onChange: (confirmedDates: ReadonlySet<CalendarDate>) => void;
}

export function ConflictList({
  conflicts,
  confirmedDates,
  onChange,
}: ConflictListProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_COUNT);
  const dates = conflicts.map(({ storedNight }) => storedNight.date);
  const areAllConfirmed = confirmedDates.size === dates.length;

  function toggleDate(date: CalendarDate): void {
    const nextDates = new Set(confirmedDates);
    if (!nextDates.delete(date)) nextDates.add(date);
    onChange(nextDates);
  }

  return (
    <>
      <SectionHeading title="Different from yours" detail={`${conflicts.length}`} />
      <AppText variant="detail" color={palette.textSecondary}>
        Your saved night stays unless you tick its date.
      </AppText>
      {conflicts.length > 1 && (
        <TextButton
          label={areAllConfirmed ? 'Keep all of mine' : 'Replace all'}
          onPress={() => onChange(new Set(areAllConfirmed ? [] : dates))}
        />
      )}
      <RowGroup>
        {conflicts
          .slice(-visibleCount)
          .reverse()
          .map((conflict) => (
            <ConflictRow
              key={conflict.storedNight.date}
              conflict={conflict}
              isConfirmed={confirmedDates.has(conflict.storedNight.date)}
              onToggle={() => toggleDate(conflict.storedNight.date)}
            />
          ))}
      </RowGroup>
      {conflicts.length > visibleCount && (
        <ActionButton
          label="Show more"
          variant="plain"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_COUNT)}
        />
      )}
    </>
  );
}

function describeNight(night: Night): string {
  return `${formatDuration(getSleepMinutes(night))}, score ${night.score}`;
}

interface ConflictRowProps {
  conflict: ImportConflict;
  isConfirmed: boolean;
  onToggle: () => void;
}

function ConflictRow({ conflict, isConfirmed, onToggle }: ConflictRowProps): ReactNode {
  const { storedNight, importedNight } = conflict;
  const dateText = useFormatter().formatLongDate(storedNight.date);
  const storedText = `Yours: ${describeNight(storedNight)}`;
  const importedText = `${importedNight.sourceName ?? 'File'}: ${describeNight(importedNight)}`;
  return (
    <Touchable
      role="checkbox"
      aria-label={`Replace ${dateText}. ${storedText}. ${importedText}`}
      aria-checked={isConfirmed}
      haptic="selection"
      onPress={onToggle}
      style={styles.row}
    >
      <CheckMark isChecked={isConfirmed} color={palette.action} />
      <Column gap={2} style={styles.text}>
        <AppText variant="bodyBold">{dateText}</AppText>
        <AppText variant="caption" color={isConfirmed ? palette.textMuted : palette.text}>
          {storedText}
        </AppText>
        <AppText variant="caption" color={isConfirmed ? palette.action : palette.textMuted}>
          {importedText}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding and the gap align the text with `RowGroup`'s dividers.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg + 2,
    paddingVertical: space.md,
    paddingHorizontal: space.xl - 2,
  },
  text: { flex: 1 },
});
