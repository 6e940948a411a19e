import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface TopLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Fills the window, above every screen. */
export function TopLayer({ label, onClose, children }: TopLayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
