import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactNode } from 'react';

/**
 * Under a card, the stack takes a screen out of the layout. Its list then measures every row as 0 px
 * high, renders them all and fetches every page. Under this presentation it keeps its size.
 */
export const stackPresentation = 'transparentModal';

const shown: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };
const covered: CSSProperties = { ...shown, visibility: 'hidden' };

/** Hides a screen from eye, pointer and keyboard while another is in front. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  return <div style={useIsFocused() ? shown : covered}>{children}</div>;
}
