import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';

interface ToastHostStackProviderProps {
  children: ReactNode;
}

const TopHostIdContext = createContext<string | undefined>(undefined);
const RegisterHostContext = createContext<((hostId: string) => () => void) | null>(null);

/** Orders the toast hosts of open modals, so that only the frontmost one shows the toast. */
export function ToastHostStackProvider({ children }: ToastHostStackProviderProps) {
  const [hostIds, setHostIds] = useState<string[]>([]);
  const [registerHost] = useState(() => (hostId: string) => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  });
  return (
    <RegisterHostContext value={registerHost}>
      <TopHostIdContext value={hostIds.at(-1)}>{children}</TopHostIdContext>
    </RegisterHostContext>
  );
}

/** True for the most recently mounted caller. */
export function useIsTopToastHost(): boolean {
  const hostId = useId();
  const registerHost = useContext(RegisterHostContext);
  useEffect(() => registerHost?.(hostId), [registerHost, hostId]);
  return useContext(TopHostIdContext) === hostId;
}
