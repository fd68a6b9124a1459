import { useImperativeHandle, useState } from 'react';

/** The library's own mock always shows a sheet's content. This one opens and closes. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setOpen(true),
    dismiss: () => {
      setOpen(false);
      if (open) onDismiss?.();
    },
  }));
  return open ? children : null;
}
