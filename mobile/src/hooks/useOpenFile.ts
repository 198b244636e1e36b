import { useState } from 'react';
import {
  openPrivateFile,
  type PrivateFile,
} from '../services/files/privateFiles';
import { showError } from '../utils/toast';

interface FileOpener {
  /** Downloads and shows the file, or says in a toast why it cannot. */
  open(file: PrivateFile): void;
  isPending: boolean;
}

export function useOpenFile(): FileOpener {
  const [isPending, setPending] = useState(false);
  return {
    isPending,
    open(file) {
      setPending(true);
      openPrivateFile(file)
        .catch(showError)
        .finally(() => setPending(false));
    },
  };
}
