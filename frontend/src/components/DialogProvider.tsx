import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { SheetHost } from './SheetHost';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Hosts bottom sheets and the confirm dialog. They see only the providers above this one. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <SheetHost>{children}</SheetHost>
      {request && <ConfirmDialog {...request.options} onClose={closeDialog} />}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to true when the user confirms. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a DialogProvider ancestor');
  }
  return confirm;
}
