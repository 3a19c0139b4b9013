import type { Topic } from '@shared/coach/question';

import type { Rule } from './rule';

/** The weakest evidence, in order of precedence. It applies only to text with no other topic. */
export const FALLBACK_TOPIC_RULES = new Map<Topic, Rule>([
  [
    'awakenings',
    {
      hints: `
        i|is|been|me|<start> up ~ night|again|twice|dawn, times ~ night, <number> am ~ every|again
        disturb|disturbed
      `,
    },
  ],
  [
    'latency',
    {
      hints: `
        asleep, take|took ~ hour|ages|forever|long|minutes, get|go off, i am still? up
        is <number> am, eyes ~ open|close|shut, sleep ~ not come|happen
      `,
    },
  ],
  [
    'duration',
    {
      hints: `
        hours ~ night|sleep|bed, sleep|get ~ hours, enough, short night, only ~ get <number>
        <number> or|to <number>
      `,
    },
  ],
  [
    'schedule',
    {
      hints: `
        need|have|should to? be in bed, bed|sleep ~ <number>|early|late|time
        late|early|time ~ bed|sleep
      `,
    },
  ],
  ['score', { hints: '<start> is <many> good|bad|ok|okay|decent|low|high|normal, get <many>' }],
  ['fatigue', { hints: 'feel ~ morning|day|today, mornings is, recover|recovery, need rest' }],
]);
