import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import useLatestCallback from 'use-latest-callback';
import { DialogContext, type DialogContent } from '../../hooks/useDialog';
import {
  OverlayCloserContext,
  OverlayStackContext,
  type Overlay,
} from '../../hooks/useOverlay';
import { ToastContext, type ToastMessage } from '../../hooks/useToast';
import { Dialog } from '../common/Dialog';
import { Toast } from '../common/Toast';

interface OpenDialog {
  content: DialogContent;
  resolve: (isConfirmed: boolean) => void;
}

/** Renders the one dialog and the one toast above `children`. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const overlayStackState = useState<Overlay[]>([]);
  const [overlays] = overlayStackState;
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const showDialog = useCallback(
    (content: DialogContent) =>
      new Promise<boolean>(resolve => setDialog({ content, resolve })),
    [],
  );
  const closeToast = useCallback(() => setToast(null), []);
  const closeOverlays = useLatestCallback(async () => {
    for (const { requestClose } of [...overlays].reverse()) {
      if (!(await requestClose())) {
        return false;
      }
    }
    return true;
  });

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <OverlayStackContext value={overlayStackState}>
      <OverlayCloserContext value={closeOverlays}>
        <ToastContext value={setToast}>
          <DialogContext value={showDialog}>{children}</DialogContext>
        </ToastContext>
      </OverlayCloserContext>
      {toast && <Toast message={toast} onClose={closeToast} />}
      {dialog && <Dialog content={dialog.content} onClose={closeDialog} />}
    </OverlayStackContext>
  );
}
