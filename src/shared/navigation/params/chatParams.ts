import type {ParticipantType} from '@/shared/api/generated/api.schemas';
import type {LocalFile} from '@/shared/services/FileSharing';

export type ThreadParams =
  {conversationId: string} | {participantType: ParticipantType; participantId: string};

export type ChatParams = {
  Thread: ThreadParams;
  NewMessage: {participantType?: ParticipantType};
  PhotoViewer: {title: string; subtitle?: string; file: LocalFile};
};
