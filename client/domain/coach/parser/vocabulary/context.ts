import type { Rule } from './rule';

const SLEEP = 'sleep|sleeping|asleep|sleeper|night|nights|kip|shuteye|slumber';

export const SLEEP_WORDS: Rule = {
  phrases: `${SLEEP}, my|better rest, in bed`,
  exceptions: 'game|match|news|weather|show|won|win|lottery|cook|recipe ~ night',
};

/** Subjects and tasks that a sleep coach is not for. */
export const OFF_TOPIC: Rule = {
  phrases: `
    weather|forecast|recipe|ingredients|restaurant|python|javascript|code|script|software|password
    router|internet|browser|keyboard, do you like|know|believe|watch, your favorite|favourite
    wifi|printer|bitcoin|crypto|stock|invest|tax|mortgage|price|cost|cheap|discount|salary|resume
    president|election|politics|capital|population|country|war|planet|moon|ocean|mountain|tallest
    homework|essay|poem|joke|story|riddle|song|lyrics|translate|spell|math|equation|trivia|invented
    actor|celebrity|league|championship|tournament|lottery|horoscope|directions|nearest|oven|bake
    repair|install|download|refund|subscription|account|login|gift|birthday|news|plot|breed|cook
    who is|won|win|write|sang|play|made, where is, how far|tall|old is, speed of, history of
    <start> write|order|book|send|draw|convert|calculate|recommend, <start> play|find|make me|some
    can|could you write|order|book|buy|call|play|send|draw|find, to buy, should i buy|get|watch|wear
    help me write|find|plan|choose, how much is, topping|cute, meaning of life
    name for|my, good|best movie|film|series|book|phone|laptop|place, for dinner|lunch, world cup
    fix|clean|charge|reset|train|paint my ~ bike|car|phone|laptop|computer|dog|cat|tv|sink|room
    in spanish|french|german|italian|japanese, what time is it, near me
    not turn on|charge|connect|load|boot
  `,
};

/** Overrides `OFF_TOPIC`, as in "does the weather in my room affect my sleep?". */
export const SLEEP_CONTEXT: Rule = {
  phrases: `
    ${SLEEP}, bed|bedtime|bedroom|wake|awake|insomnia|tired|rem|nap|snore
    my score, keep me up
  `,
  exceptions: SLEEP_WORDS.exceptions,
};
