import { Fragment, type PropsWithChildren } from 'react';
import { useControllers } from '../contexts/ControllersContext';
import { useObservable } from '../hooks/useObservable';

/** Messages are read from the active catalog while rendering, so a new language remounts `children`. */
export function LanguageBoundary({ children }: PropsWithChildren) {
  const language = useObservable(useControllers().language);
  return <Fragment key={language}>{children}</Fragment>;
}
