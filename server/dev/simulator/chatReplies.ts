import type {Message} from '../../src/features/chat/schemas.ts';

const THANKS_REPLY: [RegExp, string] = [/\b(thanks|thank you|cheers)\b/i, 'No worries.'];

/** The first matching pattern selects the reply. */
const REPLIES: Record<'driver' | 'customer', [RegExp, string][]> = {
  driver: [
    [/\b(where|eta|how long|how far|when)\b/i, 'About 10 minutes from the next stop.'],
    [/\b(call|ring)\b/i, 'Driving now, I’ll call when I pull over.'],
    [/\b(can|could) you\b/i, 'Yep, can do.'],
    THANKS_REPLY,
    [/\?/, 'I’ll check at the next stop and let you know.'],
  ],
  customer: [
    [/\b(late|delay|delayed|behind|sorry)\b/i, 'That’s fine, thanks for letting me know.'],
    [/\b(on (the|his|her|their) way|minutes|soon)\b/i, 'Great, I’ll keep an eye out.'],
    THANKS_REPLY,
    [/\?/, 'Yes, that works for me.'],
  ],
};

export function chooseReply(role: 'driver' | 'customer', {text}: Pick<Message, 'text'>): string {
  if (!text) {
    return 'That came through, thanks.';
  }
  return REPLIES[role].find(([pattern]) => pattern.test(text))?.[1] ?? 'Got it, thanks.';
}
