import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

/** Draws what a phone puts in the safe-area insets, so that content under it is noticed. */
export function SystemBars() {
  return (
    <div aria-hidden>
      <div className="status-bar">
        <time />
        <MaterialDesignIcons name="airplane" size={16} color="white" />
        <MaterialDesignIcons name="battery" size={16} color="white" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
