import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { DialogContext, type DialogContent } from '../../hooks/useDialog';
import { OverlayStackContext } from '../../hooks/useOverlay';
import { ToastContext, type ToastMessage } from '../../hooks/useToast';
import { Dialog } from '../common/Dialog';
import { Toast } from '../common/Toast';

interface OpenDialog {
  content: DialogContent;
  resolve: (isConfirmed: boolean) => void;
}

/** Renders the one dialog and the one toast above `children`. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const overlayStackState = useState<string[]>([]);
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const showDialog = useCallback(
    (content: DialogContent) =>
      new Promise<boolean>(resolve => setDialog({ content, resolve })),
    [],
  );
  const closeToast = useCallback(() => setToast(null), []);

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <OverlayStackContext value={overlayStackState}>
      <ToastContext value={setToast}>
        <DialogContext value={showDialog}>{children}</DialogContext>
      </ToastContext>
      {toast && <Toast message={toast} onClose={closeToast} />}
      {dialog && <Dialog content={dialog.content} onClose={closeDialog} />}
    </OverlayStackContext>
  );
}
