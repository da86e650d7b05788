import { PillButton, type ButtonProps } from './PillButton';

export function SecondaryButton(props: ButtonProps) {
  return <PillButton appearance="secondary" {...props} />;
}
