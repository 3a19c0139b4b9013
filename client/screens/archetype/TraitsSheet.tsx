import type { ReactNode } from 'react';

import { AppText } from '@/components/display/AppText';
import { Footnote } from '@/components/display/Headings';
import { Icon } from '@/components/display/Icon';
import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { ARCHETYPE_COLORS } from '@/constants/archetypes';
import { palette, space } from '@/constants/theme';
import type { Archetype } from '@/domain/insights/archetype';
import { describeArchetype } from '@/domain/insights/archetypeText';
import { useFormatter } from '@/hooks/useEnvironment';

interface TraitsSheetProps {
  archetype: Archetype;
  onClose: () => void;
}

export function TraitsSheet({ archetype, onClose }: TraitsSheetProps): ReactNode {
  const { name, traits, secondTrait, advice, basis } = describeArchetype(archetype, useFormatter());
  return (
    <Sheet title={name} onClose={onClose}>
      <Surface>
        <AppText variant="overline" role="heading" color={palette.textSecondary}>
          Your traits
        </AppText>
        {traits.map((trait) => (
          <Row key={trait} gap={space.md}>
            <Icon name="sparkle" size={14} color={ARCHETYPE_COLORS[archetype.code].line} />
            <AppText variant="detail">{trait}</AppText>
          </Row>
        ))}
      </Surface>
      {secondTrait && (
        <RowGroup>
          <ListRow
            icon="star"
            color={palette.coach}
            title={`Second trait: ${secondTrait.name}`}
            subtitle={secondTrait.description}
          />
        </RowGroup>
      )}
      <Banner tone="info" icon="compass" title="Advice for you" message={advice.join('\n\n')} />
      <Footnote>{basis}</Footnote>
    </Sheet>
  );
}
