import {useCallback, useState} from 'react';

export interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** The open or closed state of a sheet or picker. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open: useCallback(() => setIsOpen(true), []),
    close: useCallback(() => setIsOpen(false), []),
  };
}
