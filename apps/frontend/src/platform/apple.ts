import type { AppleRequest } from '@desktide/shared/schemas/auth';
import type { ComponentType } from 'react';

export interface AppleButtonProps {
  dark: boolean;
  height: number;
  cornerRadius: number;
  onPress(): void;
}

export interface AppleSignIn {
  /** Apple asks that its own button be used. */
  Button: ComponentType<AppleButtonProps>;
  /** Null when the user backs out. */
  ask(): Promise<Omit<AppleRequest, 'language'> | null>;
}
