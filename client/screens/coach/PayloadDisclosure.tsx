import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { AppText } from '@/components/display/AppText';
import { BenefitList, type Benefit } from '@/components/display/BenefitList';
import { Footnote } from '@/components/display/Headings';
import { LoadPlaceholder } from '@/components/feedback/LoadPlaceholder';
import { Row } from '@/components/layout/Stack';
import { Surface } from '@/components/layout/Surface';
import { palette, space } from '@/constants/theme';
import { createAnswerPrompt, createPromptNights } from '@/domain/coach/cloudPrompt';
import type { CoachData } from '@/domain/coach/coachData';
import { toCalendarDate } from '@/domain/time/calendarDate';
import { PROMPT_NIGHT_COUNT, type PromptNight } from '@shared/coach/prompt';
import type { QuestionCodes } from '@shared/coach/question';

import { useCoachData } from './useCoachData';

const EXAMPLE_QUESTION: QuestionCodes = { topics: ['caffeine'], intent: 'effect', period: 'none' };

const SUMMARY: Benefit[] = [
  {
    icon: 'upload-cloud',
    color: palette.coach,
    title: 'Sent to Google Gemini',
    description: `Your question’s topic, and the numbers of your last ${PROMPT_NIGHT_COUNT} nights.`,
  },
  {
    icon: 'lock',
    color: palette.success,
    title: 'Never sent',
    description: 'What you type, your name, your notes or any date.',
  },
];

/** The type makes a new field of the payload fail to compile until it is disclosed here. */
const FIELD_LABELS: Record<keyof PromptNight, string> = {
  daysAgo: 'Days ago',
  bedTime: 'Bedtime',
  wakeTime: 'Wake time',
  score: 'Score',
  sleepMin: 'Minutes asleep',
  latencyMin: 'Minutes to fall asleep',
  awakenings: 'Awakenings',
  deepMin: 'Minutes of deep sleep',
  remMin: 'Minutes of REM',
  stagesEstimated: 'Stages estimated',
  restfulness: 'Restfulness',
  snoring: 'Snoring',
  hrAvg: 'Measured heart rate',
  spo2Min: 'Measured oxygen low',
  caffeineCups: 'Cups of caffeine',
  exerciseMin: 'Minutes of exercise',
  stress: 'Stress',
  mood: 'Mood',
};

function formatField(value: PromptNight[keyof PromptNight] | undefined): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return String(value ?? '–');
}

function PayloadCard({ data }: { data: CoachData }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const nights = createPromptNights(data, toCalendarDate(data.now));
  const values = new Map(Object.entries(nights[0] ?? {}));
  return (
    <Surface>
      <AppText variant="overline" color={palette.coach} role="heading">
        Exactly what is sent
      </AppText>
      <AppText variant="detail" color={palette.textSecondary}>
        “Is coffee hurting my sleep?” becomes the codes{' '}
        <AppText variant="detailBold">caffeine</AppText> and{' '}
        <AppText variant="detailBold">effect</AppText>. Each night goes like{' '}
        {nights.length > 0 ? 'your latest one' : 'this'}:
      </AppText>
      <View style={styles.fields}>
        {Object.entries(FIELD_LABELS).map(([field, label]) => (
          <Row key={field} isSpread accessible>
            <AppText variant="detail" color={palette.textSecondary}>
              {label}
            </AppText>
            <AppText variant="detailBold">{formatField(values.get(field))}</AppText>
          </Row>
        ))}
      </View>
      <TextButton
        label={isExpanded ? 'Hide the full request' : 'Show the full request'}
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        color={palette.coach}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText variant="caption" color={palette.textSecondary} testID="cloud-payload" selectable>
          {JSON.stringify(createAnswerPrompt(EXAMPLE_QUESTION, nights), null, 2)}
        </AppText>
      )}
    </Surface>
  );
}

/** What cloud mode sends, built by the code that builds the real request. */
export function PayloadDisclosure(): ReactNode {
  const data = useCoachData();
  return (
    <>
      <BenefitList benefits={SUMMARY} />
      {data.status === 'ready' ? (
        <PayloadCard data={data.value} />
      ) : (
        <LoadPlaceholder load={data} />
      )}
      <Footnote>
        To count your replies, Duskwell’s server also gets a random ID for this phone and your
        account ID, which is anonymous unless you sign in. Gemini gets neither, and Duskwell’s
        server keeps none of your numbers.
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.xs } });
