import { type ReactNode, useState } from 'react';

import { createToolbox, ToolboxContext } from './toolbox.ts';

/** Lies outside the tabs, so that a visit to the mixer keeps the tools and the clipboard. */
export function ToolboxProvider({ children }: { children: ReactNode }): ReactNode {
  const [toolbox] = useState(createToolbox);
  return <ToolboxContext value={toolbox}>{children}</ToolboxContext>;
}
