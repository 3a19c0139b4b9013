import type { TopicRules } from './rule';

const STRUGGLE = 'trouble|struggle|struggling|difficulty|hard|problem|issue|impossible';

/** Topics about the user's nights and their measurements. */
export const SLEEP_TOPIC_RULES: TopicRules = {
  score: {
    phrases: `
      score|scores|efficiency, sleep quality|rating|grade|report|summary, quality of my? sleep
      rate|grade|review|summarize|summarise my? last? sleep|night, how|what is|do ~ i do last night
      how is|do my? last? night, how well|good|bad? do|have|am i sleep, how do i do <end>
      sleep ~ bad|badly|poorly|terribly|terrible|awful|crap|rubbish|horribly|sucks
      bad|poor|terrible|awful|rough|crap|horrible|rubbish sleep|night, my number|points|rating
      get|only <many> <end>|last|today|out
    `,
    hints: `
      good|decent|great|solid|ok|okay night, rating|verdict|grade, <number>|lose|lost points
      why ~ <many> <end>, how is last, last night is|suck|feel, my stats|results|numbers
    `,
    exceptions: `
      credit|football|soccer|game|match|test|exam|cricket|nba|nfl|basketball score
      score ~ game|match|goal|football|movie, fuel|energy efficiency
    `,
  },
  duration: {
    phrases: `
      duration|oversleep|undersleep|shortfall|deprived|deprivation, sleep debt|deficit|length
      how much|many|long ~ sleep, how long ~ i asleep|out, how many hours, hours of sleep|kip|rest
      enough sleep|hours|rest|kip, sleep ~ enough, sleep too|way? much|little|long|longer|less
      sleep|get|on only|like|about|for|barely|under|over? <number> hours, total sleep
      <number> hours ~ enough|ok|okay|bad|fine|night|much, more|less|little|short|no sleep
      lack|amount of sleep, catch|make up ~ sleep, lost sleep, short|low|skimp on sleep,
      behind on sleep, barely sleep
      time asleep, time in bed, all nighter, my hours, sleep more <end>
    `,
    hints: `
      sleep time, owe, catch up, average ~ <number>|hours, <number>|few|many|enough|more hours
      <number> per? night, get|getting enough
      survive|function|manage|live|run|running|by on ~ <number>, sleep all day
      sleep ~ <number> hours
    `,
    exceptions: `
      how long ~ to|before|until fall|get|go? to? sleep|asleep, hours before|after|ahead|behind
      how much|many|long ~ deep|rem|light|times, how much do ~ affect|hurt|impact
      enough|more|less|little|no deep|rem, hours to, many hours ~ screen|phone|flight
    `,
  },
  latency: {
    phrases: `
      latency|insomnia|insomniac|sleepless, fall|falling ~ asleep, sleep onset
      do not get|go? to? sleep until|till|til, let me sleep, try|trying to sleep
      can|will not i|seem|manage? to? get|go? to? sleep, not able to sleep
      get|getting off? to sleep, drift|drop|nod|doze off, ${STRUGGLE} time? to? sleep
      lie|laying ~ awake, lie|laying in|there|here ~ hours|ages|forever, take|took ~ to sleep
      take|took ~ to go to sleep, stare|staring at ceiling, wide|still awake, toss|tossing and? turn
      sleep faster|quicker|quickly|sooner|fast, count sheep, still up, sleep will not come
      tired but wired, wired but|and tired, not sleepy|tired at|when, second wind
      ages|forever|hours to sleep, up|awake all night, sleep a wink, lie|laying there|here
      in bed ~ hour|hours|ages|since ~ nothing|awake|still|not|no
      still not|no asleep|sleep|sleeping, how fast|quickly|soon ~ asleep|sleep|out
    `,
    hints: `
      keep me up|awake, wired|buzzing|awake, knock|pass|conk|zonk out, switch|shut off, ceiling
      not tired|sleepy, clock watching, watch the clock, settle, not sleep <end>, go under
    `,
    exceptions: `
      fall back, asleep standing|anywhere|everywhere, not sleep through|past|in|enough
      should|can i stay up|awake all night
      fall asleep ~ work|desk|class|meeting|lecture|day|afternoon
    `,
  },
  awakenings: {
    phrases: `
      awakening|awakenings|wakings|waso|nocturia, back to sleep, back asleep
      not get|go|drop|drift|settle back down|off|under, once i ~ up|awake, stay|remain asleep
      keep|always|constantly|often wake, wake me, sleep through|thru, middle of night
      wake ~ times|twice|once|often|lot|constantly|repeatedly|randomly|hourly|much|early
      wake ~ at|around|by <number>, wake ~ night, wake up? every, times ~ wake|up|awake
      up|awake at|since|around <number> am, up every|twice, up <number> times, night wake
      broken|interrupted|fragmented|restless|choppy|disturbed|fitful|patchy sleep|night
      sleep ~ broken|interrupted|fragmented|restless|choppy|disturbed, light sleeper, up and down
      up half|most of? night, sleep ~ on and off, many|<number>|fewer|less|my wake ups, time awake
      awake time, wake ~ before my? alarm, awake|up at|by <number> again|every|most
      never|not stay ~ way|under|down, in and out of sleep, sleep ~ straight through
      <number> am wake|waking, sleep ~ hours at time, sleep ~ then ~ wake|up
      up ~ pee|wee|toilet|bathroom|loo, sleep in chunks|bits|bursts|fits, eyes ~ open at <number>
    `,
    hints: 'wake|awake|restless|stirring|interruption, pee|wee|toilet|bathroom|loo|bladder',
    exceptions: `
      wake up? feeling|still|more? tired|exhausted|groggy|earlier|time|refreshed, wake me? up? time
      time ~ should ~ wake, want|need|have to wake, sleep through my? alarm
    `,
  },
  deepSleep: {
    phrases: `
      deep|deeper|deeply ~ sleep, sleep ~ deep|deeper|deeply, slow wave, sws|nrem, non rem
      my|more|enough|low|much|little|less|no deep, deep percent|percentage|minutes|stage|number
      restorative|light|shallow|core|delta sleep, sleep stage|stages|phase, my stages
      sleep too? light|lightly
    `,
    hints: 'deep|stage',
    exceptions: 'deep breath|breathing',
  },
  remSleep: {
    phrases: 'rem sleep?, rapid eye, r e m, dream|dreaming sleep|stage|phase, sleep cycle',
    hints: 'dream',
  },
  schedule: {
    phrases: `
      bedtime|circadian|chronotype|regularity|alarm, hit|press|keep snooze, snooze ~ times|button
      body|internal clock, sleep|sleeping schedule|pattern|rhythm|timing|window
      bed|wake|waking up? time, my schedule
      what|which|same|best|ideal|different|regular time ~ bed|sleep|wake|up, night owl, early bird
      when should|do|to ~ bed|sleep|wake, when should|do|to i? get up, morning person
      bed|sleep|wake|up too|way? late|later|earlier, bed too? early, late|early night, early riser
      stay up, sleep|lie in <end>|on|at|until|till|weekend|too|late, social jet lag, turn in
      good|right|best|ideal|sensible time ~ bed|sleep|wake|up, head to bed
      <number> ~ too late|early ~ bed, different|random|same|odd time ~ night|day
      bed ~ different|random|same time, hit the hay|sack, lights out, call it night, nocturnal
      sleep ~ same|different time, sleep earlier, bed at|by|around <number>, get up at|by <number>
      what|which time should|do, when should ~ asleep, bed at|by|after|before|past <number>|midnight
      sleep at|after|past|until|till midnight|noon
    `,
    hints: `
      random|vary|unpredictable|chaotic|routine, out of sync|whack
      schedule|consistent|consistency|inconsistent|regular|irregular|erratic|weekend|timing
      midnight|saturday|sunday|procrastinate|procrastination, all over the place, get up
    `,
    exceptions: `
      before|near|around my? bedtime, close to bedtime, set an alarm, fire|car alarm
      catch up ~ weekend
    `,
  },
  trend: {
    phrases: `
      trend|trending|progress, am i improving|progressing, get|getting any? better|worse
      sleep is? improving|declining|changed|worsening <end>|over|or|since|at|this|lately
      over time, better|worse than ~ last|before|usual|week|month, better or worse, any improvement
      how is|have|do my|this|last|past week|month|fortnight, how am|have i been? doing
      week|month summary|recap|report|review|overview|average, on track
      week ~ versus|compare|against ~ week, month ~ versus|compare|against ~ month, downhill
    `,
    hints: `
      compare|compared|comparison|versus|history|average|pattern|overall, best|worst night
      long term, used to, going up|down, slipping, improvement, right direction
    `,
    exceptions: 'to|i|can get better, get better sleep|at|rest|deep|rem, fashion|market trend',
  },
};
