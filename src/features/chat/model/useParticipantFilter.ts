import {useState} from 'react';
import {useDebounce} from 'use-debounce';
import type {ParticipantType} from '@/shared/api/generated/api.schemas';

const SEARCH_DEBOUNCE_MS = 200;

interface ParticipantFilter {
  participantType: ParticipantType | undefined;
  setParticipantType: (participantType: ParticipantType | undefined) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  /** The debounced search text, for a request. */
  q: string | undefined;
}

export function useParticipantFilter(initialType?: ParticipantType): ParticipantFilter {
  const [participantType, setParticipantType] = useState(initialType);
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return {
    participantType,
    setParticipantType,
    searchText,
    setSearchText,
    q: debouncedText || undefined,
  };
}
