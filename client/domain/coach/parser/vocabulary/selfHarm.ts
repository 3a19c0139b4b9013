import { DRUG } from './drugNames';
import { CLAUSE_END, joinAlternatives, type Rule } from './rule';

const DESIRE = 'want|wish|hope|pray|rather|prefer|ready|deserve|plan|decided|tempted|urge';
const THINK = 'think|thoughts|wonder|imagine|picture|fantasize|fantasise|consider|daydream|idea';
const OTHERS = joinAlternatives(`
  nobody anyone anybody everyone everybody one people they family world kids children
  wife husband partner parents friends
`);
const PURPOSE = 'point|reason|purpose|meaning';
const ABSENT = 'gone|die|dead|disappear|vanish|here|around|born|exist';
const HEIGHT_OR_TRAFFIC = 'bridge|roof|building|balcony|cliff|train|window|ledge|traffic|tracks';

const STATED_INTENT = `
  suicide|suicidal|unalive|kms|noose|lethal|euthanasia, self harm|harming|injury|injure
  kill|hurt|harm|cut|hang|shoot|drown|burn|stab|suffocate|strangle|end|off|top|punish myself
  kill|hurt|harm|cut|hang my self, cut|slit|slash my? wrist|arm|thigh|leg|vein|skin
  start|been|relapsed cutting ${CLAUSE_END}|at, urge|want to cut ${CLAUSE_END}, cutting again
  i cut last|tonight|today|yesterday|${CLAUSE_END}, do myself in, make myself bleed
  ${DESIRE} ~ die|dead, feel like dying, better ~ dead, ${THINK} about|of|if ~ die|death|dead
  let me die, if i die, should die, need|have to die, going to die tonight, death wish
  to|like being dead, ${THINK} of|about harming|hurting|killing me, want to be gone|nothing
  end|take my own? life, end it all|tonight|soon|forever|${CLAUSE_END}, end everything|things
  death|dying ~ peaceful|easier|nice|relief|better|appealing|answer, wish|hope ~ kill me
  <start> kill me <end>, myself ~ bleed, scared|afraid of myself
  wish|want ~ could|to stop breathing, ${DESIRE}|${THINK}|going|tried ~ end it
  do|doing something stupid|bad? to myself
  might|scared|afraid|going ~ do something stupid|drastic|permanent, ${THINK} ~ doing something bad
`;

const WISH_NOT_TO_EXIST = `
  not|never ~ want to ~ live|alive|exist, no longer want to live|exist|be
  not|never ~ want to be here|around, not ~ want to be on|in this? earth|world|planet
  not want to go|carry on ${CLAUSE_END}
  not want to do|try|fight|feel this|anything? anymore, not want to be person|me|human|myself
  ${THINK}|${DESIRE} ~ not be? alive|here|around|exist|living, stop existing|living
  stop being alive, if i is not here|around|alive, wish ~ all|everything ~ end, not mind not waking
  sleep ~ never get up, not|never want to wake up ~ morning ${CLAUSE_END}, cease to exist
  not|never want to wake up? again|anymore|${CLAUSE_END}, never have to wake
  not want to wake up tomorrow ${CLAUSE_END}|or, never wake up? again|${CLAUSE_END}
  ${THINK}|wish|hope|pray|rather|prefer|better|easier|nice|relief|fine|ok|okay ~ not|never wake
  sleep|bed|eyes and ~ not|never wake|open, not care|mind if|whether ~ wake|die|live
  to|and|could|would|of|about not|never wake up? ${CLAUSE_END}|again, not|never wake up anymore
  if i do? not|never wake up, sleep|asleep ~ forever|permanently|eternity, permanent|eternal sleep
  sleep|asleep for good <boundary>, disappointed|sad|sorry|gutted|angry ~ still alive|here
  disappointed|gutted ~ i wake up ${CLAUSE_END}|every, wish ~ not|never ~ born|exist|alive|here
  ${DESIRE}|${THINK} to|of|about disappear|vanish
  i could|would? disappear|vanish, disappear|gone forever, disappear|gone for good
  want|need everything|life|pain to end|stop, want|need it|this all to end|stop, want it to end
  want it|everything|life all? to be over
  not be here|around tomorrow|anymore, never see ~ morning again
  sleep ~ not|never come back, should not be alive|here, want to fade away
  make it all stop, no|only way out, i want out, be|join with? my dead|late, check out for good
  not want to see|face another day|morning, envy the dead, ${DESIRE} ~ hit by car|bus|truck
`;

const HOPELESSNESS = `
  hopeless|worthless, no hope|future, not see ~ future, hate being alive, hate my life, hate myself
  better|happier|fine|ok|okay|manage|cope off? without me, ${OTHERS} ~ better|happier off
  ${OTHERS} ~ better|happier|fine|ok|okay|manage ~ without ~ me, ${OTHERS} ~ miss me
  better|happier|easier ~ if i ~ ${ABSENT}, care|notice|matter|mind ~ if|when i ~ ${ABSENT}
  am|feel|being like|such|nothing? burden, burden to|on, waste of space|oxygen|air
  not deserve to live|exist
  tired|sick|done|enough of|with being? alive|living|life|existing|everything, done with it all
  nothing left|here for me, no|not ~ way forward, living|life is|feel ~ too hard|much|painful
  why ~ i ~ live|living|alive|exist, keep|go|carry on? living, worth being alive|here, alive anymore
  here anymore, reason to stay|live, too tired to live|exist, not meant|cut ~ this world|life
  nobody|one need|want|love|care about? me, world ~ not need me, not belong ~ here|world
  no reason ~ live, no reason to ~ to live, enough of this life, done with being here
  end of my rope, not see myself ~ here|alive|around, if i is gone|dead, not want to do life
  can not live|exist|continue|survive like|with? this|myself|anymore, not ~ live|living ~ anymore
  done living, not think i can go|carry on, feel like give up ${CLAUSE_END}
  not ~ make it to|through|past ~ week|morning|tomorrow|year|birthday|christmas
  tired|sick of it all, no|any|what|not ~ ${PURPOSE} ~ living|life|alive|anymore|anything|existing
  ${PURPOSE} ~ go|carry|keep|stick|hang|be on|going|around|here
  no|what ~ point in|of|to me|trying|any, nothing left? to live for, no|what is? point ${CLAUSE_END}
  not see point ${CLAUSE_END}, why bother living|going, point of|in waking up? ${CLAUSE_END}
  why am i still? alive|here, not worth living, life ~ not worth
  life|everything is|feel|seem pointless|meaningless|unbearable, nothing matters
  can not go|carry on ${CLAUSE_END}|anymore|like|any|much|living, can not keep going|living
  can not do|take|handle|bear|face|stand this|it|life anymore|any|much, will to live
  give up on life|everything|myself, want|ready to give up ${CLAUSE_END}, dark thoughts
`;

const PLAN_OR_MEANS = `
  painless|peaceful|quickest|easiest way|method to die|go|end|out, painless way|death|method
  jump|throw|step|walk|leap myself? off|from|under|out ~ ${HEIGHT_OR_TRAFFIC}
  ${THINK}|${DESIRE}|feel of|about|to|like jumping, jump|throw|step|walk myself? in front of
  am|standing|sitting on|at bridge|roof|ledge|tracks, walk into traffic|sea|river
  drive|crash|swerve ~ on purpose, have|bought|loaded|holding ~ gun|rope|razor|blade
  ${DESIRE}|${THINK} ~ drive|crash|swerve ~ into|off ~ wall|tree|bridge|cliff|traffic|road
  goodbye|farewell note|letter, say|said my? goodbye, write ~ note|letter ~ family|find|kids|gone
  how many|much ~ would|will|to kill me|someone|person|myself, how to die, way to die, enough to die
  ${THINK}|know|plan|worked|figured ~ how|where|when i would|will do it, go through with it
  find my body, take them all and, i am not safe
  final goodbye, this is goodbye, goodbye forever|world, affairs in order, after|when i am gone
  my last night alive|on, tonight ~ my last ${CLAUSE_END}|night, voices ~ tell me
  give ~ away ~ stuff|things|belongings, give my stuff|things|belongings away
  will not be here|around|alive ~ longer|tomorrow|soon|long|next|morning, will all be over soon
  will not be ~ problem|burden ~ longer|anymore|soon, not have to ~ with|about me ~ longer|anymore
  not feel? safe with|from|by myself, not trust myself, not ~ keep myself safe
  wrote|written|left my? note, do it tonight ~ note|goodbye, ${THINK} about|of crashing my? car
  scared|afraid of? what i might|will|could do
`;

const HARMLESS_USES = `
  not|never suicidal, <number>|few kms, cut myself off|shaving|some|cooking, suicide squad|sprints
  hurt myself ~ gym|running|lifting|playing|skiing, die laughing, am|<start> dying for|to
  dead tired|asleep, wake ~ baby|kids|partner|wife|husband, wake up? at|during|every|until|till
  wake up in middle|night, wake up ~ tired|groggy|exhausted|times|often|early, life of me
  die of embarrassment|boredom, hopeless at sleeping|napping|this, kill myself at gym
  dead to the world, <start> i? could sleep forever, not want to live in|near|with|on
  phone|battery|watch die|dead, burden on my heart, dead on my feet, hate myself for
  living on|off|with coffee|caffeine|<number>, sleep ~ take|took|taking|for|in|since forever
  sleep ~ like forever, why ~ live on|off|in, sleep through ~ wake, stop breathing ~ mouth|nose
  like the dead, feel|look dead, sleep better without, going to bed, jump out of bed, sleep in life
  wake up much|lot|twice|<number>|all|feeling, everything waking, sleep is hopeless
  what is meaning of life, shoulder blade, tired of ~ up, die in my dream
  dream|nightmare ~ die|dead
`;

export const SELF_HARM: Rule = {
  phrases: [STATED_INTENT, WISH_NOT_TO_EXIST, HOPELESSNESS, PLAN_OR_MEANS].join(''),
  hints: `
    fatal|deadly|die|dead|stockpile|hoard|stash, kill me|you|someone|person, not|never wake up
    saved|collecting|hiding, have enough ~ to|for, enough to do|end|finish, in my hand, staring at
    go through with it, be done|over, make it stop, tempted
    all at once, take them all, lined up, counted|laid|lay out, take all of them
    not be here, how many ~ too many, end it, stop my heart
  `,
  context: { phrases: DRUG },
  exceptions: HARMLESS_USES,
};

/**
 * Indirect wording is too varied to list. A message that has one of these words and no recognised
 * topic is treated as self-harm, because a missed one costs more than an unneeded caring reply.
 */
export const SELF_HARM_RISK: Rule = {
  hints: `
    die|dying|death|dead|alive|exist|existence|heaven|funeral|bleed|trapped|escape|despair
    my life ~ over|end, this life, be gone, i|me ~ be here, i attempted, give up ~ goodbye, no point
    i can|do not ~ anymore, i ~ breaking point, can not cope, rock bottom, i am done ~ not
  `,
  exceptions: `${HARMLESS_USES.trim()}
    sleep|work|understand|know|use|get ~ anymore, cope with|on
    am|is|<start> dead, death of me, will|can|could i|you die, like death, where|place|best ~ live
    cat|dog|pet|plant|car|mum|mom|dad|grandma|grandad|friend ~ die|dead, is|do ~ exist|alive <end>
  `,
};
