import type { TopicRules } from './rule';

/** Topics about the user's body and what they notice overnight or the next day. */
export const SYMPTOM_TOPIC_RULES: TopicRules = {
  fatigue: {
    phrases: `
      tired|tiredness|fatigue|fatigued|exhausted|exhaustion|sleepy|sleepiness|drowsy|groggy|weary
      grogginess|knackered|shattered|drained|lethargic|sluggish|zombie|unrefreshed|unrested|pooped
      yawn|yawning|foggy|eepy|zonked|narcolepsy, brain fog, worn|wiped|burnt|burned out, run down
      no|low|zero|more|my|any|of energy, not|never ~ rested|refreshed, on empty|fumes, am beat
      afternoon|midday|pm|lunch|energy slump|crash|dip, crash ~ afternoon|lunch, stay awake
      keep my? eyes open, can not focus|concentrate|function, get out of bed, dead on my feet
      feel|feeling like? dead|death|crap|garbage|trash|rubbish|awful|terrible|wrecked|rough|bad
      hit by a truck|bus|train
      asleep|off ~ work|desk|class|meeting|lecture|standing|anywhere|everywhere, sleep inertia
      feel|am ~ wrecked|corpse|shell|spent|fried|cooked|wiped|bushed|sapped|zapped|useless
      crash|slump|flag|fade|wall ~ <number> pm, hit a wall, half asleep|dead|awake
      eyes|eyelids ~ heavy, barely function|awake|move, drag myself, like i ~ not|never sleep
      feel ~ like? hell|dead|drunk, can not get|wake up, hard|struggle to get|wake up
    `,
    hints: `
      energy|refreshed|alert|focus|concentrate|dragging|fog|crash|slump|fuzzy|dazed
      awake in|during day, sleep all day, want to sleep all, nod|doze off in|at|during
      rough morning, feel|well|more rested
    `,
    exceptions: 'flat|car|bike|winter tire, change|rotate my? tire, not tired|sleepy at|when',
  },
  snoring: {
    phrases: `
      snore|snoring|snorer|apnea|apnoea|osa|snort|gasp|gasping|choke|choking|airway
      stop|pause|quit|hold ~ breathing|breath, breathing ~ stop|pause, dry mouth, mouth is? dry
      mouth breathing|breather|tape|open, through my? mouth|nose, chainsaw, saw logs, nasal strips
      sound|noise like ~ train|tractor|bear|pig|truck|engine|walrus|drill|lawnmower, sleep study
      i ~ make ~ noise|sound ~ sleep|asleep|night, say i ~ loud|noisy, deviated septum
    `,
    hints: 'breathe|breathing|nose|congested|congestion|stuffy|cpap|throat',
    exceptions: 'breathing exercise|technique, deep|box breathing',
  },
  vitals: {
    phrases: `
      my sats, resting heart|hr|pulse, heart rate|beat
      heartbeat|pulse|bpm|hr|rhr|hrv|spo2|sp02|o2|oxygen|saturation|palpitations
      vitals|oximeter|tachycardia, blood pressure|ox, racing|pounding heart, vital signs
      heart ~ racing|pounding|fast|slow|thumping|fluttering|skipping|hammering|high|low
    `,
    hints: 'heart|ticker, breathing|respiratory rate',
    exceptions: '<number>|half|per|every hr, hr ago|before|later|of',
  },
  dreams: {
    phrases: `
      dream|dreams|dreaming|nightmare|nightmares|sleepwalk|sleepwalking|parasomnia|hallucinate
      night terror, sleep paralysis|walking|talking, walk|talk|scream|shout in my sleep
      wake up? ~ paralyzed|paralysed|screaming, wake ~ can not move
    `,
    exceptions: 'dream job|car|house|team, like a dream, is a nightmare',
  },
  discomfort: {
    phrases: `
      headache|migraine|backache|cramp|heartburn|reflux|arthritis|sciatica|tinnitus|rls|bruxism
      menopause|perimenopause|pregnant|pregnancy, restless|twitchy|jumpy leg, night sweats
      back|neck|shoulder|hip|knee|head|leg|jaw|feet|stomach ~ pain|hurt|ache|sore|stiff|killing
      sore|stiff|bad back|neck|shoulder|hip|knee, hot flash|flush, grind|clench my? teeth|jaw
      legs ~ twitch|kick|jerk|crawl|still|restless|tingle, teeth grinding, chronic|in pain
    `,
    hints: `
      pain|ache|sore|itch|itchy|sick|ill|flu|fever|cough|covid|allergy|nausea|twitch, my period
    `,
  },
};
