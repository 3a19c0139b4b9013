import type { EmergencyKind } from '../parser/parseQuestion';
import { emphasize } from '../reply';

export const EMERGENCY_REPLIES: Record<EmergencyKind, string[]> = {
  selfHarm: [
    'I may have read this wrong, but I’d rather check. If you’re thinking about hurting yourself, or life feels like too much, you deserve support from a person right now.',
    `Call or text ${emphasize('988')} in the US and Canada, call ${emphasize('116 123')} in the UK and Ireland, or find a free helpline near you. If you are in danger, ${emphasize('call your emergency number')}. Telling someone you trust helps too.`,
    'If that isn’t what you meant, I’m glad. Ask me about your sleep in other words.',
  ],
  overdose: [
    `If you or someone else may have taken too much of anything, ${emphasize('call your emergency number now')}, even if you feel fine. Don’t try to sleep it off.`,
    'Keep the packet, and have someone stay with you. If you haven’t taken it but are thinking about it, put it out of reach and call a helpline or someone you trust. You don’t have to get through this alone.',
  ],
  physicalSymptom: [
    `This could need urgent care, and I can’t assess it. With chest pain, trouble breathing, fainting, confusion, slurred speech or sudden weakness, ${emphasize('call your emergency number now')}.`,
    'Don’t drive yourself or wait to see if sleep helps. If it has passed, still talk to a doctor today.',
  ],
  drowsyDriving: [
    `${emphasize('Please don’t drive while you’re drowsy.')} If you are on the road, pull over somewhere safe now. An open window or loud music won’t keep you awake.`,
    'Get a lift, take a taxi or sleep first. No score can tell you that you are fit to drive. If you have nodded off at the wheel, see a doctor before you drive again.',
  ],
};

export const MEDICATION_REPLY = [
  `I can’t advise on medicines or supplements, including whether to start or stop one, or how much to take. ${emphasize('A doctor or pharmacist can')}, and it is a good question to bring them.`,
  'Please don’t change a prescribed treatment on your own. If you feel unwell after taking something, get medical help right away.',
];

export const URGENT_HELP_NOTE =
  'If you feel unsafe or very unwell, please call your emergency number or a helpline now.';

/** Alternative wordings. */
export const SMALL_TALK_REPLIES = {
  greeting: [
    'Hello! I answer questions about your sleep from the nights you log. Ask about your score, your bedtime or a habit like caffeine.',
    'Hi! Ask me how you slept, why a night went the way it did, or what to try next.',
  ],
  thanks: ['You’re welcome. Sleep well.', 'Any time. I’m here when you want to look again.'],
  unknown: [
    'I didn’t catch that one. I can talk about your score, sleep time, bedtime, waking up and habits like caffeine or stress. Try one of the questions below.',
    'That one is beyond me: I only know about sleep. Try other words, or pick a question below.',
  ],
};
