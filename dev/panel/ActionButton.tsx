import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

interface ActionButtonProps {
  label: string;
  icon: LucideIcon;
  variant?: 'primary' | 'destructive';
  isDisabled?: boolean;
  onClick(): void;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, icon: Icon, variant, isDisabled, onClick } = props;
  return (
    <button type="button" className={variant} disabled={isDisabled} onClick={onClick}>
      <Icon size={18} color="currentColor" />
      {label}
    </button>
  );
}
