import { PillButton, type ButtonProps } from './PillButton';

/** The gradient action. A screen shows one at a time. */
export function PrimaryButton(props: ButtonProps) {
  return <PillButton appearance="primary" {...props} />;
}
