import type { Intent, Period, Topic } from '@shared/coach/question';

import { splitWords, type Rule } from './rule';

const HARM = 'affect|effect|impact|influence|ruin|wreck|mess|hurt|harm|disrupt|interfere';

/** These apply only to a message that has no other topic. */
export const SMALL_TALK_RULES = new Map<Topic, Rule>([
  [
    'thanks',
    {
      phrases: `
        thanks|cheers|appreciate|bye|goodnight, <start> good night coach? <end>, night night
        <start> ok|okay|k|cool|great|nice|perfect|awesome|alright <end>, <start> get it <end>
        make sense <end>, that|is helpful, that help <end>, <start> will do|try
      `,
    },
  ],
  [
    'greeting',
    {
      phrases: `
        <start> hi|hii|hello|hey|heyy|hiya|yo|howdy|sup there|coach|duskwell? <end>
        <start> good? morning|afternoon|evening coach? <end>, <start> help me? <end>
        who|what is you <end>, what can|do you do|help, what can i ask, how is you
      `,
    },
  ],
]);

/** In order of precedence. A question that matches none has the intent `status`. */
export const INTENT_RULES = new Map<Intent, Rule>([
  [
    'why',
    {
      phrases: `
        why|reason, how come, what is? cause|causing|behind|wrong|happened, what go wrong
        what is? make|keep|wake|drag|lower|ruin, what gives
      `,
    },
  ],
  [
    'compare',
    {
      phrases: `
        compare|compared|comparison|versus|trend|progress, better|worse|more|less|higher|lower than
        better or worse, am i improving, sleep|it|score is? improving <end>|or|over|this|lately
        am|is|have ~ get any? better|worse, difference between, have ~ changed|improved
      `,
      exceptions: 'more|less than <number>',
    },
  ],
  [
    'improve',
    {
      phrases: `
        how can|could|should|to, how do|would i|you ~ get|stop|fall|sleep|stay|make|deal|cope|beat
        tips|advice|suggestion|recommend|tricks|hacks|fix|improve|boost|increase|reduce|prevent
        what|anything ~ can|should|could|to i? do|try|change, what do i do, what help|works|now
        should i, help me, need help, <start> help, help <end>, best way|time, ways to, any ideas
        want|need to ~ sleep|stop|get, how do i
      `,
      exceptions: `
        do|will|would|can|is ~ help|improve|increase|reduce|boost my|me|sleep|with|<end>
        how much|many ~ should i, how do i do|sleep <end>|last|this|yesterday
      `,
    },
  ],
  [
    'effect',
    {
      phrases: `
        ${HARM}|matter|link|linked|related|connection|correlate|correlation|relationship|blame
        do|will|would|can|is ~ help|improve|increase|reduce|boost|cause|lower|raise, bad|good for
        <start> is ~ bad|ok|okay <end>|before|at
        make ~ difference|worse|better, because of, due to, do to my, keep me up|awake
        better|worse when|after|if|on|with|without
      `,
      exceptions: '<start> is my ~ ok|okay <end>',
    },
  ],
  [
    'explain',
    {
      phrases: `
        normal|typical|healthy|ideal|recommended|explain|define|definition|meaning|calculated
        what is rem|deep|sleep|hrv|spo2|latency|efficiency|apnea|insomnia|good|jet|light
        how do ~ work, how much|many ~ need|should, supposed to, what do ~ mean
        is <number> ~ enough|ok|good|bad, for my age, tell me about rem|deep|sleep, count as
      `,
    },
  ],
]);

/** In order of precedence, so that "this week against last week" is about this week. */
export const PERIOD_RULES = new Map<Period, Rule>([
  [
    'lastNight',
    { phrases: 'last|previous night, yesterday|today|overnight, this morning, latest night|score' },
  ],
  [
    'twoWeeks',
    { phrases: 'fortnight, two|2|couple of? weeks, 14|fourteen|10|ten days|nights, recent|lately' },
  ],
  [
    'thisWeek',
    {
      phrases: `
        this|past|my|all|current week, 7|seven days|nights, for|over|in last week
        few|couple of? days|nights, last|past <number> days|nights
      `,
      exceptions: '30|thirty days|nights',
    },
  ],
  ['lastWeek', { phrases: 'last|previous|prior week, week before|ago' }],
  ['month', { phrases: 'month|monthly, 30|thirty days|nights, 3|three|4|four|few|several weeks' }],
]);

/** Opens a question that keeps the previous question's intent and period. */
export const CONTINUATION: Rule = { phrases: '<start> and|also, what|how about, same for' };

/** A complete question, although it has only `FOLLOW_UP_WORDS` and a period. */
export const OVERVIEW_QUESTION: Rule = {
  phrases: 'how is|have my|last|this|i, how do|am i do, am i improving|getting',
};

export const FIRST_PERSON: Rule = { phrases: 'i|my|me' };

/** A message with only these words, numbers and a period has no subject of its own. */
export const FOLLOW_UP_WORDS = splitWords(`
  and also but or then ok okay yes yeah yep no nope sure oh hmm well though tho still again now
  what why how when which come about for of on in to with at over from by than as if before after
  i me my mine you it that this those these them there is am be been have do can could should
  would will not go get make tell say show give explain mean more less much many any anything else
  other some fix improve change help try stop tips advice ideas example details detail reason cause
  happen normal good bad better worse best high low enough too same usual average compare versus
  worry worried matter affect exactly instead way need want know think like one age people tonight
  increase reduce boost lower raise prevent recommend suggest healthy typical ideal fine lot
  last past previous see look thing something summary overview stats data numbers far elaborate
`);
