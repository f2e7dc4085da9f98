import type {ParticipantType} from '../../src/features/chat/schemas.ts';

const DAY = 24 * 60;

export interface ScriptLine {
  minutesAgo: number;
  from: 'participant' | 'admin' | 'dispatcher';
  text?: string;
  /** A file in `attachments/`. */
  fileName?: string;
  /** The other side has not read it. */
  isUnread?: boolean;
}

export interface ConversationScript {
  participantType: ParticipantType;
  /** Index into DRIVER_NAMES or HOUSEHOLD_NAMES. The staff conversation is between the two test logins. */
  nameIndex: number;
  lines: ScriptLine[];
}

export const CONVERSATION_SCRIPTS: ConversationScript[] = [
  {
    participantType: 'driver',
    nameIndex: 0,
    lines: [
      {minutesAgo: DAY + 20, from: 'participant', text: 'Tail lift is a bit slow today.'},
      {minutesAgo: DAY + 14, from: 'dispatcher', text: 'Thanks, booked it in for Friday.'},
      {minutesAgo: 174, from: 'admin', fileName: 'dock-guide.pdf'},
      {minutesAgo: 170, from: 'participant', text: 'Got it, loading now.'},
      {
        minutesAgo: 16,
        from: 'dispatcher',
        text: 'Your next customer says to use the rear lane. Gate code is 4471.',
      },
      {minutesAgo: 3, from: 'participant', text: 'In now, thanks.', isUnread: true},
      {
        minutesAgo: 1,
        from: 'participant',
        text: 'Lift is out, carrying it up the stairs. Will be about 20 minutes behind.',
        isUnread: true,
      },
    ],
  },
  {
    participantType: 'customer',
    nameIndex: 0,
    lines: [
      {
        minutesAgo: DAY + 95,
        from: 'participant',
        text: 'Hi, could the driver call when they’re close? Our buzzer is broken.',
      },
      {minutesAgo: DAY + 88, from: 'admin', text: 'Of course, Linh. I’ll let them know.'},
      {minutesAgo: 4, from: 'participant', text: 'Is the driver still on the way?', isUnread: true},
    ],
  },
  {
    participantType: 'driver',
    nameIndex: 1,
    lines: [
      {minutesAgo: 38, from: 'participant', text: 'No one home. OK to leave it at the door?'},
      {
        minutesAgo: 35,
        from: 'admin',
        text: 'Yes, they gave authority to leave. Send a photo please.',
      },
      {minutesAgo: 30, from: 'participant', fileName: 'parcel.jpg', isUnread: true},
    ],
  },
  {
    participantType: 'staff',
    nameIndex: 0,
    lines: [
      {
        minutesAgo: 80,
        from: 'admin',
        text: 'I’m with the accountant later. Can you cover the desk?',
      },
      {minutesAgo: 72, from: 'participant', text: 'I can take the afternoon runs'},
    ],
  },
  {
    participantType: 'driver',
    nameIndex: 2,
    lines: [
      {minutesAgo: 181, from: 'participant', text: 'Any spare blankets? I’m two short.'},
      {minutesAgo: 178, from: 'admin', text: 'On the shelf by dock 2', isUnread: true},
    ],
  },
  {
    participantType: 'customer',
    nameIndex: 2,
    lines: [
      {minutesAgo: DAY + 12, from: 'participant', text: 'Do you take the packaging away?'},
      {minutesAgo: DAY + 6, from: 'dispatcher', text: 'We do, at no extra charge.'},
      {minutesAgo: DAY + 2, from: 'participant', text: 'Thanks, see you then'},
    ],
  },
  {
    participantType: 'driver',
    nameIndex: 5,
    lines: [
      {minutesAgo: DAY + 70, from: 'dispatcher', text: 'Can you fill up on your way in?'},
      {minutesAgo: DAY + 66, from: 'participant', text: 'Will do'},
      {minutesAgo: DAY + 30, from: 'participant', text: 'Back at the depot'},
    ],
  },
];
