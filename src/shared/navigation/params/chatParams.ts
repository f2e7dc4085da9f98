export type ChatParams = {
  Thread:
    | {conversationId: string}
    | {participantType: 'driver' | 'staff' | 'customer'; participantId: string};
};
