import type { TopicRules } from './rule';

/** Topics about what the user does, and the conditions that they sleep in. */
export const HABIT_TOPIC_RULES: TopicRules = {
  caffeine: {
    phrases: `
      caffeine|caffeinated|coffee|espresso|expresso|latte|cappuccino|americano|macchiato|mocha
      decaf|matcha|tea|cuppa|cola|coke|pepsi|soda|starbucks|nespresso|yerba|guarana|cortado
      energy drink, red bull, cold brew, flat white, pre workout, mountain dew, dr pepper
      drink|drinking ~ monster|celsius, cup of joe, last cup, <number>|many cups|monsters
    `,
    hints: 'cup|monster|celsius|chocolate|chai|brew|stimulant',
    exceptions: 'herbal|chamomile|camomile|peppermint|sleepy tea, coffee table',
  },
  alcohol: {
    phrases: `
      alcohol|alcoholic|booze|boozy|beer|wine|whisky|whiskey|vodka|gin|rum|tequila|bourbon|brandy
      liquor|cocktail|cider|prosecco|champagne|margarita|martini|lager|ipa|pint|nightcap|drunk
      tipsy|hangover|sober|sobriety|merlot|pinot|chardonnay, night cap|out
      glass|bottle of red|white|rose|fizz|bubbly, few|couple|<number>|some|many of? drinks
      quit|stop|been|after|out|is|do drinking, dry january, happy hour, white claw, hung over
      i drink <end>, have a drink
    `,
    hints: `
      drink|drinking|pub|bar|shots|party|hammered|scotch
      ale|plastered|bevvy|vino|seltzer|guinness|spirits|units, <number>|few|couple glasses
      on the wagon|lash|sauce, get wasted|smashed
    `,
    exceptions: `
      drink|drinking ~ water|coffee|tea|milk|caffeine|soda|coke|juice|espresso|monster|decaf|bull
      energy|hot|soft|warm|fizzy drink, coffee|water|tea|caffeine ~ drink, espresso shots
    `,
  },
  exercise: {
    phrases: `
      exercise|exercising|workout|gym|cardio|yoga|pilates|crossfit|hiit|jog|jogging|treadmill
      marathon|peloton|weightlifting|sedentary, work|working out, lift|lifting weights|heavy
      physical activity, strength|weight training, go for run|walk|swim, spin class, step count
      morning|evening|night|late|long run|walk|swim|training, more|being|stay active
    `,
    hints: `
      run|running|walk|walking|swim|cycling|bike|hike|lifting|weights|training|sport|stretch
      football|soccer|tennis|basketball|climbing|boxing|active|activity|fitness|steps, leg day
      rugby|golf|squash|padel|dance|zumba|rowing|deadlift
      squats|pushups|practice|hockey|netball|volleyball|badminton|cricket, move|moving more|around
      sit|sitting all day, desk job, couch potato, play ~ <number> side, late game|match
      <number> k|km
    `,
    exceptions: 'breathing|relaxation exercise, sleep|my|rem cycle, run on|out|through|hot|cold',
  },
  stress: {
    phrases: `
      stress|stressed|stressful|anxiety|anxious
      overthink|overthinking|panic|panicky|nervous|overwhelmed
      angsty|antsy|jittery|uneasy|burnout|ruminate
      rumination|cortisol|dread|worrying|meditate|meditation, unwind|relax|ptsd
      mind|brain|thoughts|head ~ racing|spinning|busy|buzzing|spiraling|whirring|loud|overdrive|loop
      mind|brain|thoughts ~ mph|miles|going|running|wander, wound|worked up, to do list
      racing|busy mind|thoughts
      mind|brain|head|thoughts ~ not|never ~ stop|shut|switch|quiet|slow|turn, stop thinking
      shut|switch|turn|quiet|calm|clear off|down? my? mind|brain|head, calm down, on edge
      can not switch off, breathing exercise|technique, on my mind, freak out, sunday scaries
    `,
    hints: `
      tense|tension|deadline|exam|pressure|calm|money|bills|boss|interview|replaying|scared|afraid
      thoughts|journal|journaling|brain|workload|divorce|spiral|fret, my mind
      in|round|through my head, work stuff, think about
      work|job|life ~ crazy|hectic|mental|insane|intense|lot|much|killing, decompress|frazzled
    `,
    exceptions: 'should i be? worry, to worry about, is ~ worrying <end>, blood pressure',
  },
  mood: {
    phrases: `
      mood|moody|depressed|depression|sad|sadness|irritable|irritated|grumpy|cranky|grouchy|snappy
      miserable|unhappy|lonely|emotional|tearful|teary|weepy|angry|grief|grieving|unmotivated|ratty
      feel|feeling|been|am bit? low|down|blue|flat|empty|numb, mental health, snap|snapping at
      short tempered|fuse, no motivation, i|been|keep crying
    `,
    hints: `
      happy|happier|happiness|upset|emotion|temper|motivation|frustrated
      breakup|cry|gloomy|rage|patience|annoyed|meh
    `,
  },
  naps: {
    phrases: `
      nap|naps|napping|siesta|catnap|powernap, afternoon|daytime|quick|midday snooze|kip|sleep|doze
      sleep|doze|snooze|kip|lie ~ afternoon|lunch, doze|asleep|crash|pass|conk|sleep ~ couch|sofa
      doze|snooze|crash|kip ~ after work|school|dinner, forty winks, rest my eyes, lie down
    `,
    hints: 'sleep in|during the day, snooze',
  },
  screenTime: {
    phrases: `
      screen|screens|scroll|scrolling|doomscroll|doomscrolling|tiktok|instagram|insta|reels|kindle
      blue light, social media, video game, night mode, on|off|down my phone, phone down|away
    `,
    hints: `
      phone|iphone|smartphone|ipad|tablet|laptop|computer|tv|telly|television|netflix|youtube
      gaming|gamer|xbox|playstation|ps5|reddit|twitter|facebook|snapchat|texting|device|video
      electronics|movie|episode|binge|email|twitch, watch shows|series|stuff|films
      whatsapp|discord|fortnite|minecraft|pc|console|monitor|ereader|online|streaming|browsing
      play games, notifications
    `,
    exceptions: 'cracked|broken screen',
  },
  environment: {
    phrases: `
      bedroom|mattress|pillow|duvet|blanket|earplugs|blackout|thermostat|humidifier|bedding
      white|pink|brown noise, ear plugs, eye|sleep mask, room temperature|temp, sleep environment
      room ~ hot|cold|warm|cool|bright|dark|noisy|loud|stuffy|dry, hot|cold|warm|cool|dark room
      too hot|cold|warm|bright|noisy|loud, noisy|noise|neighbor|neighbour, night light
    `,
    hints: `
      room|loud|quiet|sound|music|hot|cold|heat|heatwave|warm|cool|temperature|temp
      degrees|humid|humidity|fan|ac|aircon|heating|window|curtains|blinds|light|bright|dark|lamp
      sun|sunlight|streetlight|traffic|roommate|dog|cat|pet|baby|toddler|newborn
      streetlamp|upstairs|downstairs|stomping|banging|sirens|birds|bins|racket|radiator|stuffy|draft
      chilly|roasting|sweltering|overheat|daylight|sunrise
      flatmate|housemate|puppy|kid|kids|dorm|lumpy, next door, my|new bed is, new bed
      uncomfortable|comfy|comfortable|covers
      sheets|sweat|sweaty|freezing|boiling|barking|builders|roadworks, air conditioning, share a bed
      partner|husband|wife|boyfriend|girlfriend ~ move|kick|toss|hog|steal|wake
    `,
    exceptions: 'sleep like a baby',
  },
  travel: {
    phrases: `
      jet lag, time zone|difference, red eye, long haul, daylight saving, clock change
      clocks go back|forward, travel|traveling|travelling, <number> hours ahead|behind
      fly|flying to|from|back|east|west|home
    `,
    hints: `
      flight|fly|flying|plane|airplane|trip|hotel|abroad|overseas|vacation|holiday|landed|airport
      layover|airbnb|camping, get|came|back back? from, away from home, local|home time
      australia|japan|tokyo|europe|asia|london|india|china|singapore|thailand|dubai|sydney|america
      states|usa|canada|mexico|africa|zealand|bali|hawaii|california|spain|italy|korea|brazil
      on uk|us|european|eastern|pacific|their|old|different time, west|east coast, new york
    `,
  },
  shiftWork: {
    phrases: `
      night|late|early|day|evening|rotating|swing|split|hour|overnight|morning|my shift
      shift work|worker|pattern, graveyard|rota|roster, work|working nights|overnight|lates
      on|doing|off|start nights <end>|and|this|next|for|how|now|so|again, on call, third shift
      day sleeper, days to|and nights, nights to|and days, work|working at|all|through night
      off|finish|home|out from|of? work? at <number> am, work|working shifts
      <number> on <number> off, permanent|straight|rotating nights
      <start> nights this|next|again|start|tomorrow, sleep ~ day ~ work, work ~ sleep ~ day
      <number> nights on ~ off, run|block|stretch|set|week of nights, work ~ until|till <number> am
      earlies, work|start ~ <number> pm to|till|until <number> am, start work? at <number> am
      night duty|job
    `,
    hints: `
      shift|shifts|nurse|paramedic|firefighter|bartender|warehouse, sleep in|during the day
      daytime sleep, after|between nights, work|job hours, security guard
    `,
    exceptions: 'shift my|it|bedtime|sleep|earlier|later',
  },
  meals: {
    phrases: `
      eat|eating|snack|meal|dinner|food ~ late|bed|bedtime, late|midnight|bedtime|heavy snack|meal
      late dinner|eating, empty|full stomach
    `,
    hints: `
      eat|eating|food|meal|dinner|supper|snack|hungry|hunger|diet|sugar|spicy|cheese|carbs|fasting
      water|milk|hydration|pizza|chamomile|camomile|keto|banana, herbal tea
      cereal|toast|dessert|curry|takeaway|takeout|burger
      sweets|candy|protein|fruit|kiwi|juice|bloated, ice cream, too full
    `,
  },
  sleepTips: {
    phrases: `
      sleep hygiene|tips|advice|hacks|habits|position, wind|winding down, cbti, cbt i
      bedtime|night|evening|sleep routine|ritual, <start> any|some? tips|advice <end>
      thing|something|what ~ try|do|change ~ tonight
    `,
    hints: 'smoke|smoking|vape|vaping|nicotine|cigarette|shower|bath|reading|sauna',
  },
};
